import {useTranslation} from 'react-i18next';
import {needsAnotherFile, type Document} from '../../../entities/document';
import {translateError} from '../../../shared/i18n';
import {Button} from '../../../shared/ui';
import {useDocumentAction} from '../hooks/useDocumentActions';
import {StepCard} from './StepCard';

interface Props {
  document: Document;
  onReplace: () => void;
}

export function FailureCard({document, onReplace}: Props) {
  const {t} = useTranslation(['documents', 'common']);
  const retry = useDocumentAction(document.id, 'retry');
  const keep = useDocumentAction(document.id, 'keep');
  const reason = document.failureReason ?? 'processing_failed';
  const isFileAtFault = needsAnotherFile(document);
  return (
    <StepCard
      title={t(`failure.${reason}`)}
      titleColor="error"
      message={translateError(reason)}>
      {isFileAtFault && (
        <Button
          icon="tray-arrow-up"
          label={t('replace.confirm')}
          onPress={onReplace}
        />
      )}
      <Button
        label={t('common:actions.retry')}
        variant={isFileAtFault ? 'secondary' : 'primary'}
        busy={retry.isPending}
        disabled={keep.isPending}
        onPress={retry.mutate}
      />
      {reason === 'generation_failed' && (
        <Button
          label={t('detail.keep')}
          variant="secondary"
          busy={keep.isPending}
          disabled={retry.isPending}
          onPress={keep.mutate}
        />
      )}
    </StepCard>
  );
}
