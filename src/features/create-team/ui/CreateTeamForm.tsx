import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  TeamDetailsFields,
  useOpenTeam,
  type Team,
} from '../../../entities/team';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {Column, SubmitButton, useDiscardGuard} from '../../../shared/ui';

export function CreateTeamForm() {
  const {t} = useTranslation('teams');
  const api = useApi();
  const {locale} = useServices();
  const openTeam = useOpenTeam();
  const form = useForm<Pick<Team, 'name' | 'restaurantType'>>({
    defaultValues: {name: '', restaurantType: 'casual'},
  });
  const {control} = form;
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);
  const submit = createSubmitHandler(form, async values => {
    const body = {...values, timezone: locale.getTimezone()};
    const team = await api.post('/teams', {body});
    allowLeave();
    openTeam(team, 'Content');
  });

  return (
    <Column gap="lg">
      <TeamDetailsFields control={control} />
      <SubmitButton
        control={control}
        label={t('create.submit')}
        onPress={submit}
      />
    </Column>
  );
}
