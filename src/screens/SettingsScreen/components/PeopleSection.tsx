import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow, SectionTitle} from '../../../shared/ui';

export function PeopleSection() {
  const {t} = useTranslation('settings');
  const navigation = useAppNavigation();
  const {inviteCode, memberCount} = useActiveTeam();
  return (
    <>
      <SectionTitle title={t('sections.people')} />
      <ListGroup>
        <ListRow
          icon="qrcode"
          title={t('invite.title')}
          subtitle={t('rows.inviteCode', {code: inviteCode})}
          onPress={() => navigation.navigate('Invite')}
        />
        <ListRow
          icon="account-group-outline"
          title={t('members.title')}
          subtitle={t('rows.memberCount', {count: memberCount})}
          onPress={() => navigation.navigate('Members')}
        />
      </ListGroup>
    </>
  );
}
