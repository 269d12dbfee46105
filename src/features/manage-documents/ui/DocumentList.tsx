import {useTranslation} from 'react-i18next';
import {DocumentRow, useDocuments} from '../../../entities/document';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  List,
  QueryView,
  Text,
} from '../../../shared/ui';
import {useDocumentUpload} from '../hooks/useDocumentUpload';
import {UploadStatus} from './UploadStatus';

/** The team's documents and the upload control. It scrolls itself. */
export function DocumentList() {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const query = useDocuments();
  const upload = useDocumentUpload();
  const draftCount =
    query.data?.items.reduce((sum, item) => sum + item.draftCount, 0) ?? 0;

  const uploadControl = (
    <Column gap="sm">
      <UploadStatus state={upload.state} onDismiss={upload.reset} />
      {!upload.isUploading && (
        <Button
          icon="tray-arrow-up"
          label={t('upload.action')}
          onPress={upload.pickFile}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        {t('upload.notice')}
      </Text>
    </Column>
  );
  const draftBanner = draftCount > 0 && (
    <Banner
      tone="warning"
      icon="creation"
      message={t('list.draftsWaiting', {count: draftCount})}
      action={{
        label: t('list.review'),
        onPress: () => navigation.navigate('DraftReview'),
      }}
    />
  );

  return (
    <QueryView query={query}>
      {({items}) => (
        <List
          grouped
          data={items}
          keyExtractor={({id}) => id}
          onRefresh={query.refetch}
          renderItem={({item}) => (
            <DocumentRow
              document={item}
              onPress={() =>
                navigation.navigate('Document', {documentId: item.id})
              }
            />
          )}
          ListHeaderComponent={
            items.length > 0 ? (
              <>
                {uploadControl}
                {draftBanner}
              </>
            ) : undefined
          }
          ListEmptyComponent={
            <EmptyState
              icon="file-document-plus-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}>
              {uploadControl}
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}
