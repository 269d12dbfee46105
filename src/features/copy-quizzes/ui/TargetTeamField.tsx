import {useTranslation} from 'react-i18next';
import {restaurantTypeIcons, type Team} from '../../../entities/team';
import {SelectField} from '../../../shared/ui';

interface Props {
  teams: Team[];
  value: Team | undefined;
  onChange: (teamId: string) => void;
}

export function TargetTeamField({teams, value, onChange}: Props) {
  const {t} = useTranslation('transfer');
  return (
    <SelectField
      label={t('copy.target')}
      placeholder={t('copy.targetPlaceholder')}
      hint={t('copy.hint')}
      options={teams.map(({id, name, restaurantType}) => ({
        value: id,
        label: name,
        icon: restaurantTypeIcons[restaurantType],
      }))}
      value={value?.id ?? null}
      onChange={onChange}
    />
  );
}
