import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {restaurantTypeIcons, type Team} from '../../../entities/team';
import {OptionSheet, SelectField} from '../../../shared/ui';

interface Props {
  teams: Team[];
  value: Team | undefined;
  onChange: (teamId: string) => void;
}

export function TargetTeamField({teams, value, onChange}: Props) {
  const {t} = useTranslation('transfer');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('copy.target')}
        value={value?.name}
        placeholder={t('copy.targetPlaceholder')}
        hint={t('copy.hint')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={t('copy.target')}
        options={teams.map(({id, name, restaurantType}) => ({
          value: id,
          label: name,
          icon: restaurantTypeIcons[restaurantType],
        }))}
        value={value?.id ?? null}
        onSelect={onChange}
      />
    </>
  );
}
