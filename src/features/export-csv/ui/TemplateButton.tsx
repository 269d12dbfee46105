import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/ui';
import {useQuestionExport} from '../hooks/useQuestionExport';

export function TemplateButton() {
  const {t} = useTranslation('transfer');
  const {shareFile, isSharing} = useQuestionExport('template');
  return (
    <Button
      variant="secondary"
      icon="tray-arrow-down"
      label={t('import.template')}
      busy={isSharing}
      onPress={shareFile}
    />
  );
}
