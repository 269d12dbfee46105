import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {isQueued, useLocalAttempts} from '../../../entities/attempt';
import type {Team} from '../../../entities/team';
import {ApiError, useApi} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {ListRow, useConfirm, useSnackbar} from '../../../shared/ui';
import {useCloseTeam} from '../hooks/useCloseTeam';

export function LeaveTeamRow({team}: {team: Team}) {
  const {t} = useTranslation('settings');
  const api = useApi();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const closeTeam = useCloseTeam();
  const {showMessage, showError} = useSnackbar();
  const {id: teamId, name: teamName} = team;
  const unsentCount = useLocalAttempts().filter(
    attempt => attempt.teamId === teamId && isQueued(attempt),
  ).length;

  async function explainLastAdmin() {
    const shouldOpenMembers = await confirm({
      title: t('leave.lastAdminTitle'),
      message: t('errors.last_admin'),
      confirmLabel: t('leave.chooseAdmin'),
    });
    if (shouldOpenMembers) {
      navigation.navigate('Members');
    }
  }

  const {mutate: leaveTeam, isPending} = useMutation({
    mutationFn: () => api.post('/teams/{teamId}/leave', {path: {teamId}}),
    onSuccess() {
      closeTeam(teamId);
      showMessage(t('leave.done', {teamName}));
    },
    onError: error =>
      error instanceof ApiError && error.code === 'last_admin'
        ? explainLastAdmin()
        : showError(error),
  });

  async function confirmLeave() {
    const isConfirmed = await confirm({
      title: t('leave.title', {teamName}),
      message:
        unsentCount > 0
          ? `${t('leave.unsentResults', {count: unsentCount})} ${t(
              'leave.message',
            )}`
          : t('leave.message'),
      confirmLabel: t('leave.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      leaveTeam();
    }
  }

  return (
    <ListRow
      icon="exit-run"
      tone="neutral"
      title={t('leave.action')}
      subtitle={teamName}
      trailing={null}
      disabled={isPending}
      onPress={() => {
        void confirmLeave();
      }}
    />
  );
}
