import {useTranslation} from 'react-i18next';
import {translateError} from '../../../shared/i18n';
import {formatPercent} from '../../../shared/lib';
import {
  Banner,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../../shared/ui';
import type {UploadState} from '../hooks/useDocumentUpload';

interface Props {
  state: UploadState;
  onDismiss: () => void;
}

export function UploadStatus({state, onDismiss}: Props) {
  const {t} = useTranslation(['documents', 'common']);
  if (state.status === 'idle') {
    return null;
  }
  if (state.status === 'failed') {
    return (
      <Banner
        tone="error"
        title={state.fileName}
        message={translateError(state.error)}
        action={
          state.retry && {
            label: t('common:actions.retry'),
            onPress: state.retry,
          }
        }
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="tray-arrow-up" />
        <Column fill gap="none">
          <Text variant="bodyStrong" numberOfLines={2}>
            {state.fileName}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('upload.progress', {percent: formatPercent(state.fraction, 1)})}
          </Text>
        </Column>
        <IconButton
          icon="close"
          label={t('upload.cancel')}
          onPress={state.cancel}
        />
      </Row>
      <ProgressBar
        fraction={state.fraction}
        label={t('upload.progressLabel')}
      />
    </Card>
  );
}
