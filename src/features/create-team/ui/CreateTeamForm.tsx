import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  RestaurantTypeField,
  useOpenTeam,
  type Team,
} from '../../../entities/team';
import {createSubmitHandler, limits, useApi} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {
  Column,
  FormTextField,
  SubmitButton,
  useDiscardGuard,
} from '../../../shared/ui';

export function CreateTeamForm() {
  const {t} = useTranslation('teams');
  const api = useApi();
  const {locale} = useServices();
  const openTeam = useOpenTeam();
  const form = useForm<Pick<Team, 'name' | 'restaurantType'>>({
    defaultValues: {name: '', restaurantType: 'casual'},
  });
  const {control} = form;
  const {field: typeField} = useController({control, name: 'restaurantType'});
  const {allowLeave} = useDiscardGuard(form.formState.isDirty);
  const submit = createSubmitHandler(form, async values => {
    const body = {...values, timezone: locale.getTimezone()};
    const team = await api.post('/teams', {body});
    allowLeave();
    openTeam(team, 'Content');
  });

  return (
    <Column gap="lg">
      <FormTextField
        required
        control={control}
        name="name"
        label={t('create.name')}
        icon="storefront-outline"
        limits={limits.CreateTeamRequest.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RestaurantTypeField
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <SubmitButton
        control={control}
        label={t('create.submit')}
        onPress={submit}
      />
    </Column>
  );
}
