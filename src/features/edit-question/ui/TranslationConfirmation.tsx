import {useController, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, Checkbox, ListGroup} from '../../../shared/ui';
import type {QuestionFormApi} from '../model/formValues';

const TEXT_FIELDS = [
  'statement',
  'answer',
  'explanation',
  'language',
  'translatedStatement',
  'translatedExplanation',
] as const;

interface Props {
  form: QuestionFormApi;
  wasConfirmed: boolean;
  languageName: string;
}

/** Asks for confirmation unless the saved one still holds. */
export function TranslationConfirmation({
  form: {control},
  wasConfirmed,
  languageName,
}: Props) {
  const {t} = useTranslation('content');
  const {field} = useController({control, name: 'confirmTranslation'});
  const {dirtyFields} = useFormState({control});
  const shownMessage = t('translation.shown', {language: languageName});
  if (wasConfirmed && !TEXT_FIELDS.some(name => dirtyFields[name])) {
    return <Banner tone="success" message={shownMessage} />;
  }
  return (
    <ListGroup>
      <Checkbox
        title={t('translation.confirm')}
        subtitle={field.value ? shownMessage : t('translation.withheld')}
        checked={field.value}
        onChange={field.onChange}
      />
    </ListGroup>
  );
}
