import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RemoveQuestionButton, SourceCard} from '../../../entities/question';
import {limits} from '../../../shared/api';
import {
  Banner,
  FormError,
  FormTextField,
  OfflineBanner,
  Screen,
} from '../../../shared/ui';
import {
  useQuestionEditor,
  type QuestionFormOptions,
} from '../hooks/useQuestionEditor';
import {AnswerField} from './AnswerField';
import {RelearnField} from './RelearnField';
import {RetiredBanner} from './RetiredBanner';
import {SaveButtons} from './SaveButtons';
import {TopicField} from './TopicField';
import {TranslationSection} from './TranslationSection';

interface Props extends QuestionFormOptions {
  header: ReactNode;
}

export function QuestionForm({header, ...options}: Props) {
  const {t} = useTranslation('content');
  const {form, submitForm, pendingAction, closeForm} =
    useQuestionEditor(options);
  const {question} = options;
  return (
    <Screen
      header={header}
      footer={
        <>
          <FormError control={form.control} />
          <SaveButtons
            status={question?.status}
            pendingAction={pendingAction}
            onSubmit={submitForm}
          />
        </>
      }>
      <OfflineBanner />
      {question?.status === 'retired' && (
        <RetiredBanner questionId={question.id} />
      )}
      {question?.needsReview && (
        <Banner tone="warning" message={t('questionEditor.sourceChanged')} />
      )}
      <FormTextField
        control={form.control}
        name="statement"
        label={t('questionEditor.statement')}
        placeholder={t('questionEditor.statementPlaceholder')}
        hint={options.gapId && t('questionEditor.gapHint')}
        limits={limits.QuestionRequest.statement}
        required
        counter
        multiline
      />
      <AnswerField control={form.control} />
      <FormTextField
        control={form.control}
        name="explanation"
        label={t('questionEditor.explanation')}
        placeholder={t('questionEditor.explanationPlaceholder')}
        limits={limits.QuestionRequest.explanation}
        counter
        multiline
      />
      <TopicField form={form} />
      {question?.source && <SourceCard source={question.source} />}
      <TranslationSection
        form={form}
        wasConfirmed={question?.translationStatus === 'confirmed'}
      />
      {question?.status === 'approved' && (
        <RelearnField control={form.control} savedAnswer={question.answer} />
      )}
      {(question?.status === 'approved' || question?.status === 'draft') && (
        <RemoveQuestionButton question={question} onRemoved={closeForm} />
      )}
    </Screen>
  );
}
