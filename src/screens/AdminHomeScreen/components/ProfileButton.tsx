import {useTranslation} from 'react-i18next';
import {useCurrentUser} from '../../../entities/session';
import {getInitials} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Avatar, Touchable} from '../../../shared/ui';

export function ProfileButton() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  return (
    <Touchable
      aria-label={`${t('tabs.profile')}, ${getInitials(user.displayName)}`}
      onPress={() => navigation.navigate('Profile')}>
      <Avatar name={user.displayName} size={44} tone="primary" />
    </Touchable>
  );
}
