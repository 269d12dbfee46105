import {useTranslation} from 'react-i18next';
import {useQuestionExport} from '../../../features/export-csv';
import {OptionSheet} from '../../../shared/ui';
import {useShortcuts, type ShortcutName} from './useShortcuts';

const NAMES: ShortcutName[] = [
  'question',
  'quiz',
  'starterPack',
  'import',
  'manual',
  'copy',
  'topics',
  'reports',
];

interface Props {
  visible: boolean;
  onDismiss: () => void;
}

export function AddSheet(props: Props) {
  const {t} = useTranslation(['content', 'transfer']);
  const questionExport = useQuestionExport('questions');
  const {describeShortcut, openShortcut} = useShortcuts();
  const options = NAMES.map(name => {
    const {title, ...option} = describeShortcut(name);
    return {...option, label: title, value: name};
  });
  const exportOption = {
    value: 'export',
    icon: 'table-arrow-up',
    tone: 'neutral',
    label: t('transfer:export.title'),
    subtitle: t('transfer:export.subtitle'),
  } as const;
  return (
    <OptionSheet<ShortcutName | 'export'>
      {...props}
      title={t('addContent')}
      options={[...options, exportOption]}
      onSelect={name =>
        name === 'export' ? questionExport.shareFile() : openShortcut(name)
      }
    />
  );
}
