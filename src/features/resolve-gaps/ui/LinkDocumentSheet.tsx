import {useTranslation} from 'react-i18next';
import {useDocuments} from '../../../entities/document';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  OptionSheet,
  QueryView,
  Skeleton,
  Text,
} from '../../../shared/ui';

interface Props {
  visible: boolean;
  onDismiss: () => void;
  onSelect: (documentId: string) => void;
}

export function LinkDocumentSheet({visible, onDismiss, onSelect}: Props) {
  const {t} = useTranslation('assistant');
  const navigation = useAppNavigation();
  const query = useDocuments();
  const readyDocuments = (query.data?.items ?? []).filter(
    ({status}) => status === 'ready',
  );

  function openDocuments() {
    onDismiss();
    openContentTab(navigation, 'documents');
  }

  return (
    <OptionSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('gaps.link')}
      options={readyDocuments.map(({id, fileName}) => ({
        value: id,
        label: fileName,
        icon: 'file-document-outline',
      }))}
      onSelect={onSelect}
      footer={
        <QueryView query={query} skeleton={<Skeleton heights={[56, 56]} />}>
          {() => (
            <>
              {readyDocuments.length === 0 && (
                <Text color="textSecondary">{t('gaps.noDocuments')}</Text>
              )}
              <Button
                variant="secondary"
                icon="tray-arrow-up"
                label={t('uploadDocument')}
                onPress={openDocuments}
              />
            </>
          )}
        </QueryView>
      }
    />
  );
}
