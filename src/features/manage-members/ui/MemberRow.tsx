import {useTranslation} from 'react-i18next';
import {formatFullDate} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {Avatar, IconButton, ListRow} from '../../../shared/ui';
import type {Member} from '../hooks/useMembers';

interface Props {
  member: Member;
  isSelf: boolean;
  onOpenMenu(): void;
}

export function MemberRow({member, isSelf, onOpenMenu}: Props) {
  const {t} = useTranslation(['settings', 'teams']);
  const navigation = useAppNavigation();
  const name = member.displayName;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isSelf ? t('members.you', {name}) : name}
      subtitle={t('members.summary', {
        role: t(`teams:roles.${member.role}`),
        date: formatFullDate(member.joinedAt),
      })}
      action={
        <IconButton
          icon="dots-vertical"
          color="textSecondary"
          label={t('members.actions', {name})}
          onPress={onOpenMenu}
        />
      }
      onPress={() => navigation.navigate('Person', {memberId: member.id})}
    />
  );
}
