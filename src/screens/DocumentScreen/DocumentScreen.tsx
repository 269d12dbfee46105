import {useTranslation} from 'react-i18next';
import {ProGate} from '../../features/upgrade-plan';
import type {StackScreenProps} from '../../shared/navigation';
import {Screen, StackHeader} from '../../shared/ui';
import {DocumentBody} from './components/DocumentBody';

export function DocumentScreen({route}: StackScreenProps<'Document'>) {
  const {t} = useTranslation('documents');
  return (
    <Screen scroll={false} header={<StackHeader title={t('detail.title')} />}>
      <ProGate feature="documents">
        <DocumentBody documentId={route.params.documentId} />
      </ProGate>
    </Screen>
  );
}
