import {useTranslation} from 'react-i18next';
import {useDocuments} from '../../../entities/document';
import {DocumentDetails} from '../../../features/manage-documents';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {EmptyState, QueryView, ScrollBody, Skeleton} from '../../../shared/ui';

export function DocumentBody({documentId}: {documentId: string}) {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const query = useDocuments();
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {({items, canGenerate}) => {
          const document = items.find(({id}) => id === documentId);
          if (document) {
            return (
              <DocumentDetails document={document} canGenerate={canGenerate} />
            );
          }
          // A notification can name a document that is newer than the cached list.
          return query.isFetching ? (
            <Skeleton />
          ) : (
            <EmptyState
              icon="file-remove-outline"
              title={t('detail.missingTitle')}
              message={t('detail.missingMessage')}
              action={{
                label: t('review.openDocuments'),
                onPress: () => openContentTab(navigation, 'documents'),
              }}
            />
          );
        }}
      </QueryView>
    </ScrollBody>
  );
}
