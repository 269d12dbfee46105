import {useNavigationState} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {TeamHeader, useTeamSelection} from '../../entities/team';
import {
  AccountRows,
  NotificationToggles,
  PreferenceRows,
  useRefreshProfile,
} from '../../features/edit-profile';
import {DeleteAccountRow, useSignOut} from '../../features/end-session';
import {LeaveTeamRow} from '../../features/manage-team';
import {PermissionBanner} from '../../features/receive-notifications';
import {
  ListGroup,
  ListRow,
  OfflineBanner,
  Screen,
  SectionTitle,
  StackHeader,
} from '../../shared/ui';

/** A tab for staff, and a stack screen that also opens without a team. */
export function ProfileScreen() {
  const {t} = useTranslation('profile');
  const {activeTeam} = useTeamSelection();
  const refreshProfile = useRefreshProfile();
  const {signOut, isSigningOut} = useSignOut();
  const isTab = useNavigationState(state => state.type === 'tab');
  const Header = isTab ? TeamHeader : StackHeader;
  return (
    <Screen header={<Header title={t('title')} />} onRefresh={refreshProfile}>
      <OfflineBanner />
      <AccountRows />
      <SectionTitle title={t('sections.preferences')} />
      <PreferenceRows />
      <SectionTitle title={t('sections.notifications')} />
      {activeTeam && <PermissionBanner />}
      <NotificationToggles />
      <ListGroup>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('signOut.action')}
          trailing={null}
          disabled={isSigningOut}
          onPress={() => {
            void signOut();
          }}
        />
        {activeTeam?.role === 'staff' && <LeaveTeamRow team={activeTeam} />}
        <DeleteAccountRow />
      </ListGroup>
    </Screen>
  );
}
