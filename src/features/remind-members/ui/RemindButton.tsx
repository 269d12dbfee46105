import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {invalidateTeamResources, useApi} from '../../../shared/api';
import {Button, Chip, useSnackbar} from '../../../shared/ui';

interface Props {
  /** Omit it to remind everyone who is behind. */
  memberId?: string;
  isReminded: boolean;
}

export function RemindButton({memberId, isReminded}: Props) {
  const {t} = useTranslation('overview');
  const api = useApi();
  const queryClient = useQueryClient();
  const teamId = useActiveTeam().id;
  const {showMessage, showError} = useSnackbar();
  const {mutate, isPending} = useMutation({
    mutationFn: () =>
      api.post('/teams/{teamId}/reminders', {path: {teamId}, body: {memberId}}),
    onSuccess: ({remindedCount}) => {
      showMessage(t('remind.sent', {count: remindedCount}));
      return invalidateTeamResources(queryClient, teamId, 'progress');
    },
    onError: showError,
  });
  if (isReminded) {
    return <Chip tone="success" icon="check" label={t('remind.done')} />;
  }
  return (
    <Button
      compact
      variant="secondary"
      label={t('remind.action')}
      busy={isPending}
      onPress={mutate}
    />
  );
}
