import {useState} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getOtherLanguage} from '../../../entities/content';
import {limits} from '../../../shared/api';
import {languages} from '../../../shared/i18n';
import {
  Button,
  FormTextField,
  ListGroup,
  ListRow,
  SectionTitle,
  SegmentedControl,
} from '../../../shared/ui';
import type {QuestionFormApi} from '../model/formValues';
import {DraftTranslationButton} from './DraftTranslationButton';
import {TranslationConfirmation} from './TranslationConfirmation';

interface Props {
  form: QuestionFormApi;
  /** Whether the saved question has a confirmed translation. */
  wasConfirmed: boolean;
}

export function TranslationSection({form, wasConfirmed}: Props) {
  const {t} = useTranslation('content');
  const {control} = form;
  const [isExpanded, setIsExpanded] = useState(
    form.getValues('translatedStatement') !== '',
  );
  const [originalLanguage, translatedExplanation] = useWatch({
    control,
    name: ['language', 'translatedExplanation'],
  });
  const language = t(`languages.${getOtherLanguage(originalLanguage)}`);

  function removeTranslation() {
    form.setValue('translatedStatement', '', {shouldDirty: true});
    form.setValue('translatedExplanation', '', {shouldDirty: true});
    setIsExpanded(false);
  }

  if (!isExpanded) {
    return (
      <ListGroup>
        <ListRow
          icon="translate"
          title={t('translation.add')}
          subtitle={t('translation.addHint')}
          onPress={() => setIsExpanded(true)}
        />
      </ListGroup>
    );
  }
  return (
    <>
      <SectionTitle
        title={t('translation.title')}
        action={
          <Button
            compact
            variant="dangerText"
            label={t('translation.remove')}
            onPress={removeTranslation}
          />
        }
      />
      <Controller
        control={control}
        name="language"
        render={({field}) => (
          <SegmentedControl
            label={t('translation.title')}
            options={languages.map(value => ({
              value,
              label: t(`translation.direction.${value}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <DraftTranslationButton form={form} />
      <FormTextField
        control={control}
        name="translatedStatement"
        label={t('translation.statement', {language})}
        limits={limits.QuestionRequest.translatedStatement}
        required={translatedExplanation.trim() !== ''}
        counter
        multiline
      />
      <FormTextField
        control={control}
        name="translatedExplanation"
        label={t('translation.explanation', {language})}
        limits={limits.QuestionRequest.translatedExplanation}
        counter
        multiline
      />
      <TranslationConfirmation
        form={form}
        wasConfirmed={wasConfirmed}
        languageName={language}
      />
    </>
  );
}
