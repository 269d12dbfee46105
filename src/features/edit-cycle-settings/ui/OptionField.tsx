import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import type {Schemas} from '../../../shared/api';
import {OptionSheet, SelectField, type Option} from '../../../shared/ui';

interface Props {
  control: Control<Schemas['CycleRules']>;
  name: 'boundaryWeekday' | 'boundaryHour' | 'timezone';
  label: string;
  hint?: string;
  options: readonly Option<string | number>[];
}

export function OptionField({control, name, label, hint, options}: Props) {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        value={options.find(option => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onSelect={field.onChange}
      />
    </>
  );
}
