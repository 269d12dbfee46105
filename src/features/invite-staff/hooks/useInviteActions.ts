import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {invalidateTeamResources, useApi} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {useConfirm, useSnackbar} from '../../../shared/ui';

export function useInviteActions() {
  const {t} = useTranslation('settings');
  const api = useApi();
  const queryClient = useQueryClient();
  const {clipboard, sharing} = useServices();
  const confirm = useConfirm();
  const {showMessage, showError} = useSnackbar();
  const {
    id: teamId,
    name: teamName,
    inviteCode = '',
    inviteUrl,
  } = useActiveTeam();
  const regeneration = useMutation({
    mutationFn: () => api.post('/teams/{teamId}/invite-code', {path: {teamId}}),
    async onSuccess() {
      await invalidateTeamResources(queryClient, teamId, 'team');
      showMessage(t('invite.regenerated'));
    },
    onError: error => showError(error),
  });

  function copyCode() {
    clipboard.setText(inviteCode);
    showMessage(t('invite.copied'));
  }

  function shareInvite() {
    sharing
      .shareText(
        t('invite.shareText', {teamName, url: inviteUrl, code: inviteCode}),
      )
      .catch(showError);
  }

  async function regenerateCode() {
    const isConfirmed = await confirm({
      title: t('invite.regenerateTitle'),
      message: t('invite.regenerateMessage'),
      confirmLabel: t('invite.regenerateConfirm'),
      destructive: true,
    });
    if (isConfirmed) {
      regeneration.mutate();
    }
  }

  return {
    copyCode,
    shareInvite,
    regenerateCode,
    isRegenerating: regeneration.isPending,
  };
}
