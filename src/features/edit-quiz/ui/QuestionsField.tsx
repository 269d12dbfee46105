import {useState} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {countMissingQuestions, MAX_QUIZ_SIZE} from '../../../entities/quiz';
import {translateError} from '../../../shared/i18n';
import {Banner, Button, Chip, SectionTitle, Text} from '../../../shared/ui';
import type {QuizFormValues} from '../hooks/useQuizEditor';
import {QuestionPicker} from './QuestionPicker';
import {SelectedQuestions} from './SelectedQuestions';

export function QuestionsField({control}: {control: Control<QuizFormValues>}) {
  const {t} = useTranslation('content');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {field, fieldState} = useController({control, name: 'questionIds'});
  const {error} = fieldState;
  const questionIds = field.value;
  const missingCount = countMissingQuestions(questionIds);

  function toggleQuestion(questionId: string) {
    field.onChange(
      questionIds.includes(questionId)
        ? questionIds.filter(id => id !== questionId)
        : [...questionIds, questionId],
    );
  }

  return (
    <>
      <SectionTitle
        title={t('quizEditor.questions')}
        action={
          <Chip
            label={t('quizEditor.selectedCount', {
              count: questionIds.length,
              max: MAX_QUIZ_SIZE,
            })}
            tone={missingCount > 0 ? 'neutral' : 'success'}
          />
        }
      />
      {error && (
        <Banner
          tone="error"
          message={error.message || translateError(error.type)}
        />
      )}
      {!error && missingCount > 0 && (
        <Text variant="small" color="textSecondary">
          {t('quizEditor.missingCount', {count: missingCount})}
        </Text>
      )}
      <Button
        variant="tonal"
        icon="playlist-plus"
        label={t('quizEditor.pickQuestions')}
        onPress={() => setIsPickerOpen(true)}
      />
      {questionIds.length > 0 && (
        <SelectedQuestions
          questionIds={questionIds}
          onRemove={toggleQuestion}
        />
      )}
      <QuestionPicker
        visible={isPickerOpen}
        onDismiss={() => setIsPickerOpen(false)}
        selectedIds={questionIds}
        onToggle={toggleQuestion}
      />
    </>
  );
}
