import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {OptionSheet, SelectField} from '../../../shared/ui';
import type {RecordValues} from '../hooks/useTrainingRecordForm';

interface Props {
  control: Control<RecordValues>;
  members: Schemas['Member'][];
}

export function PersonField({control, members}: Props) {
  const {t} = useTranslation(['transfer', 'common']);
  const {field} = useController({control, name: 'memberId'});
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    {value: '', label: t('record.wholeTeam')},
    ...members.map(({id, displayName}) => ({value: id, label: displayName})),
  ];
  return (
    <>
      <SelectField
        label={t('record.person')}
        value={options.find(({value}) => value === field.value)?.label}
        placeholder={t('common:formerMember')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={t('record.person')}
        options={options}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
