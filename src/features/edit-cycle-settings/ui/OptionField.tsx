import {useController, type Control} from 'react-hook-form';
import type {Schemas} from '../../../shared/api';
import {SelectField, type Option} from '../../../shared/ui';

interface Props {
  control: Control<Schemas['CycleRules']>;
  name: 'boundaryWeekday' | 'boundaryHour' | 'timezone';
  label: string;
  hint?: string;
  options: readonly Option<string | number>[];
}

export function OptionField({control, name, ...fieldProps}: Props) {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField
      {...fieldProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
