import {useQueryClient} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TeamDetailsFields, useActiveTeam} from '../../../entities/team';
import {
  createSubmitHandler,
  invalidateTeamResources,
  useApi,
} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Column,
  SubmitButton,
  useDiscardGuard,
  useSnackbar,
} from '../../../shared/ui';

export function TeamDetailsForm() {
  const {t} = useTranslation(['settings', 'common']);
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const {showMessage} = useSnackbar();
  const {id: teamId, name, restaurantType} = useActiveTeam();
  const form = useForm({defaultValues: {name, restaurantType}});
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);
  const submit = createSubmitHandler(form, async body => {
    await api.put('/teams/{teamId}', {path: {teamId}, body});
    await invalidateTeamResources(queryClient, teamId, 'team');
    showMessage(t('details.saved'));
    allowLeave();
    navigation.goBack();
  });

  return (
    <Column gap="lg">
      <TeamDetailsFields control={form.control} />
      <SubmitButton
        control={form.control}
        label={t('common:actions.save')}
        onPress={submit}
      />
    </Column>
  );
}
