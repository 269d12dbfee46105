import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  OptionSheet,
  useConfirm,
  useSnackbar,
  type Option,
} from '../../../shared/ui';
import {useSetMemberRole, type Member} from '../hooks/useMembers';
import {RemoveMemberSheet} from './RemoveMemberSheet';

interface Props {
  member: Member;
  isSelf: boolean;
  adminCount: number;
  visible: boolean;
  onDismiss(): void;
}

type Action = 'setRole' | 'remove';

export function MemberMenu({member, isSelf, adminCount, ...sheetProps}: Props) {
  const {t} = useTranslation('settings');
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const {mutateAsync: setRole} = useSetMemberRole();
  const [isRemoveOpen, setIsRemoveOpen] = useState(false);
  const name = member.displayName;
  const newRole = member.role === 'admin' ? 'staff' : 'admin';
  const isLastAdmin = member.role === 'admin' && adminCount === 1;

  async function changeRole() {
    const isConfirmed = await confirm({
      title: t(`setRole.${newRole}.title`, {name}),
      message: t(`setRole.${newRole}.message`),
      confirmLabel: t(`setRole.${newRole}.action`),
    });
    if (isConfirmed) {
      await setRole({memberId: member.id, role: newRole});
      showMessage(t(`setRole.${newRole}.done`, {name}));
    }
  }

  const roleOption: Option<Action> = {
    value: 'setRole',
    icon: newRole === 'admin' ? 'shield-account-outline' : 'account-outline',
    label: t(`setRole.${newRole}.action`),
    subtitle: isLastAdmin
      ? t('members.onlyAdmin')
      : t(`setRole.${newRole}.hint`),
    disabled: isLastAdmin,
  };
  const removeOption: Option<Action> = {
    value: 'remove',
    icon: 'account-remove-outline',
    tone: 'error',
    titleColor: 'error',
    label: t('remove.action'),
  };

  return (
    <>
      <OptionSheet
        {...sheetProps}
        title={name}
        options={isSelf ? [roleOption] : [roleOption, removeOption]}
        onSelect={action =>
          action === 'remove'
            ? setIsRemoveOpen(true)
            : changeRole().catch(showError)
        }
      />
      <RemoveMemberSheet
        member={member}
        visible={isRemoveOpen}
        onDismiss={() => setIsRemoveOpen(false)}
      />
    </>
  );
}
