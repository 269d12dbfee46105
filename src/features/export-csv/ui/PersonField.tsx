import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {SelectField} from '../../../shared/ui';
import type {RecordValues} from '../hooks/useTrainingRecordForm';

interface Props {
  control: Control<RecordValues>;
  members: Schemas['Member'][];
}

export function PersonField({control, members}: Props) {
  const {t} = useTranslation(['transfer', 'common']);
  const {field} = useController({control, name: 'memberId'});
  const options = [
    {value: '', label: t('record.wholeTeam')},
    ...members.map(({id, displayName}) => ({value: id, label: displayName})),
  ];
  return (
    <SelectField
      label={t('record.person')}
      placeholder={t('common:formerMember')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
