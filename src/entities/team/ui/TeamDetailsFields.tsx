import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits, type Schemas} from '../../../shared/api';
import {FormTextField} from '../../../shared/ui';
import {RestaurantTypeField} from './RestaurantTypeField';

interface Props {
  control: Control<Schemas['UpdateTeamRequest']>;
}

export function TeamDetailsFields({control}: Props) {
  const {t} = useTranslation('teams');
  const {field: typeField} = useController({control, name: 'restaurantType'});
  return (
    <>
      <FormTextField
        required
        control={control}
        name="name"
        label={t('create.name')}
        icon="storefront-outline"
        limits={limits.UpdateTeamRequest.name}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RestaurantTypeField
        value={typeField.value}
        onChange={typeField.onChange}
      />
    </>
  );
}
