import {useTranslation} from 'react-i18next';
import {MemberList, useMembers} from '../../features/manage-members';
import type {StackScreenProps} from '../../shared/navigation';
import {
  IconButton,
  QueryView,
  Screen,
  Skeleton,
  StackHeader,
} from '../../shared/ui';

export function MembersScreen({navigation}: StackScreenProps<'Members'>) {
  const {t} = useTranslation('settings');
  const query = useMembers();
  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t('members.title')}
          subtitle={
            query.data && t('rows.memberCount', {count: query.data.length})
          }
          actions={
            <IconButton
              variant="surface"
              icon="account-plus-outline"
              label={t('invite.title')}
              onPress={() => navigation.navigate('Invite')}
            />
          }
        />
      }>
      <QueryView query={query} skeleton={<Skeleton heights={[52, 340]} />}>
        {members => <MemberList members={members} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
