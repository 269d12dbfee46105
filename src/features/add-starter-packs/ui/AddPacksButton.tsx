import {useTranslation} from 'react-i18next';
import {useContentMutation} from '../../../entities/content';
import {useActiveTeam} from '../../../entities/team';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {Button, useSnackbar} from '../../../shared/ui';

interface Props {
  label: string;
  packIds: string[];
}

/** Adds the packs, then opens Invite if nobody has joined the team yet. */
export function AddPacksButton({label, packIds}: Props) {
  const {t} = useTranslation('transfer');
  const navigation = useAppNavigation();
  const {memberCount} = useActiveTeam();
  const {showMessage, showError} = useSnackbar();
  const mutation = useContentMutation(
    (body: {packIds: string[]}, api, teamId) =>
      api.post('/teams/{teamId}/starter-packs', {path: {teamId}, body}),
  );

  function showNextStep({quizCount}: {quizCount: number}) {
    showMessage(t('packs.done', {count: quizCount}));
    openContentTab(navigation, 'quizzes');
    if (memberCount === 1) {
      navigation.navigate('Invite');
    }
  }

  return (
    <Button
      label={label}
      disabled={packIds.length === 0}
      busy={mutation.isPending}
      onPress={() =>
        mutation.mutate(
          {packIds},
          {onSuccess: showNextStep, onError: error => showError(error)},
        )
      }
    />
  );
}
