import {useTranslation} from 'react-i18next';
import {formatRelativeTime} from '../../../shared/lib';
import {
  Chip,
  ListRow,
  makeStyles,
  Row,
  type IconName,
  type Tone,
} from '../../../shared/ui';
import {formatFileSize} from '../lib/formatFileSize';
import {
  getDocumentState,
  type Document,
  type DocumentState,
} from '../model/document';

const STATE_APPEARANCES: Record<DocumentState, {tone: Tone; icon: IconName}> = {
  processing: {tone: 'primary', icon: 'progress-clock'},
  generating: {tone: 'primary', icon: 'creation'},
  ready: {tone: 'success', icon: 'check'},
  failed: {tone: 'error', icon: 'alert-outline'},
};

interface Props {
  document: Document;
  onPress?: () => void;
}

export function DocumentRow({document, onPress}: Props) {
  const styles = useStyles();
  const {t} = useTranslation('documents');
  const state = getDocumentState(document);
  const {pageCount, draftCount, failureReason} = document;
  const details = [
    pageCount > 0 && t('pageCount', {count: pageCount}),
    formatFileSize(document.sizeBytes),
    formatRelativeTime(document.createdAt),
  ];
  return (
    <ListRow
      icon="file-document-outline"
      tone={state === 'failed' ? 'error' : 'primary'}
      title={document.fileName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}>
      <Row wrap gap="xs" aria-live="polite" style={styles.chips}>
        <Chip label={t(`status.${state}`)} {...STATE_APPEARANCES[state]} />
        {onPress && failureReason && (
          <Chip label={t(`failure.${failureReason}`)} />
        )}
        {onPress && draftCount > 0 && (
          <Chip label={t('draftCount', {count: draftCount})} tone="warning" />
        )}
      </Row>
    </ListRow>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  chips: {marginTop: spacing.sm},
}));
