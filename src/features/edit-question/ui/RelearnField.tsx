import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Checkbox, ListGroup} from '../../../shared/ui';
import type {QuestionFormValues} from '../model/formValues';

interface Props {
  control: Control<QuestionFormValues>;
  savedAnswer: boolean;
}

export function RelearnField({control, savedAnswer}: Props) {
  const {t} = useTranslation('content');
  const {field} = useController({control, name: 'relearn'});
  const answer = useWatch({control, name: 'answer'});
  if (answer !== savedAnswer) {
    return (
      <Banner icon="refresh" message={t('questionEditor.answerFlipped')} />
    );
  }
  return (
    <ListGroup>
      <Checkbox
        title={t('questionEditor.relearn')}
        subtitle={t('questionEditor.relearnHint')}
        checked={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
