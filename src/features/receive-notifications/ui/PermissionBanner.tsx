import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {Banner} from '../../../shared/ui';
import {usePermission} from '../hooks/usePermission';

/** Offers to turn notifications on, and renders nothing once they are. */
export function PermissionBanner({onDismiss}: {onDismiss?(): void}) {
  const {t} = useTranslation('notifications');
  const {role} = useActiveTeam();
  const {permission, enableNotifications} = usePermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const isDenied = permission === 'denied';
  return (
    <Banner
      tone={isDenied ? 'warning' : 'primary'}
      icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
      message={t(isDenied ? 'permission.denied' : `permission.offer.${role}`)}
      action={{
        label: t(isDenied ? 'permission.openSettings' : 'permission.turnOn'),
        onPress: enableNotifications,
      }}
      onDismiss={onDismiss}
    />
  );
}
