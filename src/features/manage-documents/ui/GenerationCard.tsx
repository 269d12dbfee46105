import {useTranslation} from 'react-i18next';
import type {Document} from '../../../entities/document';
import {translateError} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {Banner, Button} from '../../../shared/ui';
import {useDocumentAction} from '../hooks/useDocumentActions';
import {StepCard} from './StepCard';

interface Props {
  document: Document;
  canGenerate: boolean;
}

export function GenerationCard({document, canGenerate}: Props) {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const generate = useDocumentAction(document.id, 'generate');
  const {id: documentId, draftCount, usedChunkCount} = document;
  const hasDrafts = draftCount > 0;
  return (
    <StepCard
      title={
        hasDrafts
          ? t('detail.draftsTitle', {count: draftCount})
          : t('detail.generateTitle')
      }
      message={t(
        hasDrafts ? 'detail.draftsMessage' : 'detail.generateMessage',
      )}>
      {document.lastDraftCount === 0 && (
        <Banner tone="neutral" message={t('detail.noNewDrafts')} />
      )}
      {hasDrafts && (
        <Button
          label={t('detail.reviewDrafts')}
          onPress={() => navigation.navigate('DraftReview', {documentId})}
        />
      )}
      {canGenerate ? (
        <Button
          icon="creation"
          label={t(
            usedChunkCount > 0 ? 'detail.generateMore' : 'detail.generate',
          )}
          variant={hasDrafts ? 'secondary' : 'primary'}
          busy={generate.isPending}
          onPress={generate.mutate}
        />
      ) : (
        <Banner
          tone="warning"
          message={translateError('model_not_configured')}
        />
      )}
    </StepCard>
  );
}
