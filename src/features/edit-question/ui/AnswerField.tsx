import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame, SegmentedControl} from '../../../shared/ui';
import type {QuestionFormValues} from '../model/formValues';

export function AnswerField({control}: {control: Control<QuestionFormValues>}) {
  const {t} = useTranslation(['content', 'common']);
  const {field, fieldState} = useController({
    control,
    name: 'answer',
    rules: {validate: value => value !== null || t('errors.choice_required')},
  });
  const label = t('questionEditor.answer');
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={[
          {value: true, label: t('common:true')},
          {value: false, label: t('common:false')},
        ]}
        value={field.value ?? undefined}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
