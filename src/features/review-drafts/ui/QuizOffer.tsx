import {useTranslation} from 'react-i18next';
import type {Draft} from '../../../entities/document';
import {countMissingQuestions} from '../../../entities/quiz';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Card,
  Column,
  FormError,
  FormTextField,
  Text,
} from '../../../shared/ui';
import {useQuizCreation} from '../hooks/useQuizCreation';
import {MAX_TITLE_LENGTH} from '../lib/suggestQuizTitle';

/** Offers to turn one or more approved drafts into quizzes. */
export function QuizOffer({approvedDrafts}: {approvedDrafts: Draft[]}) {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const {form, submit, quizCount} = useQuizCreation(approvedDrafts);
  const questionIds = approvedDrafts.map(({id}) => id);

  if (countMissingQuestions(questionIds) > 0) {
    return (
      <Card>
        <Text variant="small" color="textSecondary">
          {t('summary.tooFew')}
        </Text>
        <Button
          label={t('summary.startQuiz')}
          onPress={() => navigation.replace('QuizEditor', {questionIds})}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Column>
        <FormTextField
          required
          control={form.control}
          name="title"
          label={t('summary.quizTitle')}
          limits={{maxLength: MAX_TITLE_LENGTH}}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <Text variant="small" color="textSecondary">
          {t('summary.plan', {count: quizCount})}
        </Text>
        <FormError control={form.control} />
        <Button
          label={t('summary.create', {count: quizCount})}
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      </Column>
    </Card>
  );
}
