import {useTranslation} from 'react-i18next';
import {
  DocumentRow,
  getDocumentState,
  needsAnotherFile,
  type Document,
} from '../../../entities/document';
import {useAppNavigation} from '../../../shared/navigation';
import {Button, ListGroup, useConfirm, useSnackbar} from '../../../shared/ui';
import {useDeleteDocument} from '../hooks/useDocumentActions';
import {useDocumentUpload} from '../hooks/useDocumentUpload';
import {DocumentUsage} from './DocumentUsage';
import {FailureCard} from './FailureCard';
import {GenerationCard} from './GenerationCard';
import {StepCard} from './StepCard';
import {UploadStatus} from './UploadStatus';

interface Props {
  document: Document;
  canGenerate: boolean;
}

export function DocumentDetails({document, canGenerate}: Props) {
  const {t} = useTranslation(['documents', 'common']);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {showMessage} = useSnackbar();
  const upload = useDocumentUpload(document.id);
  const deletion = useDeleteDocument(document.id, () => {
    showMessage(t('delete.done'));
    navigation.goBack();
  });
  const state = getDocumentState(document);

  async function confirmReplacement() {
    const isConfirmed = await confirm({
      title: t('replace.title'),
      message: t('replace.message'),
      confirmLabel: t('replace.confirm'),
    });
    if (isConfirmed) {
      await upload.pickFile();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('delete.title', {fileName: document.fileName}),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  const summary = (
    <>
      <ListGroup>
        <DocumentRow document={document} />
      </ListGroup>
      <UploadStatus state={upload.state} onDismiss={upload.reset} />
    </>
  );
  if (upload.isUploading) {
    return summary;
  }
  return (
    <>
      {summary}
      {(state === 'processing' || state === 'generating') && (
        <StepCard
          busy
          title={t(`detail.${state}Title`)}
          message={t(`detail.${state}Message`)}
        />
      )}
      {state === 'failed' && (
        <FailureCard document={document} onReplace={upload.pickFile} />
      )}
      {state === 'ready' && (
        <GenerationCard document={document} canGenerate={canGenerate} />
      )}
      {document.status === 'ready' && <DocumentUsage document={document} />}
      {!needsAnotherFile(document) && (
        <Button
          icon="file-replace-outline"
          label={t('replace.action')}
          variant="secondary"
          onPress={confirmReplacement}
        />
      )}
      <Button
        label={t('delete.action')}
        variant="dangerText"
        busy={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );
}
