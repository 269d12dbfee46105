import {useTranslation} from 'react-i18next';
import {formatRelativeTime} from '../../../shared/lib';
import {
  Chip,
  ListRow,
  makeStyles,
  Row,
  Text,
  type IconName,
  type Tone,
} from '../../../shared/ui';
import {useOpenNotification} from '../hooks/useOpenNotification';
import type {Notification} from '../model/events';

const APPEARANCES: Record<Notification['kind'], {icon: IconName; tone: Tone}> =
  {
    quiz_due: {icon: 'cards-outline', tone: 'primary'},
    reminder: {icon: 'clock-outline', tone: 'warning'},
    manager_reminder: {icon: 'account-clock-outline', tone: 'warning'},
    winner: {icon: 'trophy-outline', tone: 'success'},
    gap_reported: {icon: 'message-question-outline', tone: 'warning'},
    gap_resolved: {icon: 'message-check-outline', tone: 'success'},
    member_joined: {icon: 'account-plus-outline', tone: 'primary'},
    question_reported: {icon: 'flag-outline', tone: 'error'},
    document_failed: {icon: 'file-alert-outline', tone: 'error'},
  };

export function NotificationRow({item}: {item: Notification}) {
  const styles = useStyles();
  const {t} = useTranslation('notifications');
  const openNotification = useOpenNotification();
  return (
    <ListRow
      {...APPEARANCES[item.kind]}
      title={item.title}
      subtitle={item.body}
      trailing={null}
      onPress={() => openNotification(item)}>
      <Row wrap gap="sm" style={styles.details}>
        {!item.read && <Chip tone="primary" label={t('unread')} />}
        <Text variant="caption" color="textSecondary" style={styles.origin}>
          {`${formatRelativeTime(item.createdAt)} · ${item.teamName}`}
        </Text>
      </Row>
    </ListRow>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  details: {marginTop: spacing.xs},
  origin: {flexShrink: 1},
}));
