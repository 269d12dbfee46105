import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {matchesSearch} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {EmptyState, List, SearchField, Text} from '../../../shared/ui';
import type {Member} from '../hooks/useMembers';
import {MemberMenu} from './MemberMenu';
import {MemberRow} from './MemberRow';

interface Props {
  members: Member[];
  onRefresh(): Promise<unknown>;
}

export function MemberList({members, onRefresh}: Props) {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useAppNavigation();
  const {membershipId} = useActiveTeam();
  const [search, setSearch] = useState('');
  // The member outlives `isMenuOpen`, so that a closing sheet keeps its content.
  const [menuMember, setMenuMember] = useState<Member>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasOtherMembers = members.length > 1;

  function openMenu(member: Member) {
    setMenuMember(member);
    setIsMenuOpen(true);
  }

  return (
    <>
      {(hasOtherMembers || search !== '') && (
        <SearchField
          label={t('members.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <List
        grouped
        data={members.filter(({displayName}) =>
          matchesSearch(displayName, search),
        )}
        keyExtractor={member => member.id}
        renderItem={({item}) => (
          <MemberRow
            member={item}
            isSelf={item.id === membershipId}
            onOpenMenu={() => openMenu(item)}
          />
        )}
        ListEmptyComponent={
          <Text color="textSecondary" align="center">
            {t('common:field.noMatches')}
          </Text>
        }
        ListFooterComponent={
          hasOtherMembers ? undefined : (
            <EmptyState
              icon="account-plus-outline"
              title={t('members.emptyTitle')}
              message={t('members.emptyMessage')}
              action={{
                label: t('invite.share'),
                onPress: () => navigation.navigate('Invite'),
              }}
            />
          )
        }
        onRefresh={onRefresh}
      />
      {menuMember && (
        <MemberMenu
          key={menuMember.id}
          member={menuMember}
          isSelf={menuMember.id === membershipId}
          adminCount={members.filter(({role}) => role === 'admin').length}
          visible={isMenuOpen}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
