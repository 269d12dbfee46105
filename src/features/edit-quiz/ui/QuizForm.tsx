import {useTranslation} from 'react-i18next';
import {getOtherLanguage} from '../../../entities/content';
import type {Quiz} from '../../../entities/quiz';
import {limits} from '../../../shared/api';
import {getLanguage} from '../../../shared/i18n';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  FormError,
  FormTextField,
  makeStyles,
  OfflineBanner,
  Row,
  Screen,
  StackHeader,
} from '../../../shared/ui';
import {useQuizEditor, type QuizFormOptions} from '../hooks/useQuizEditor';
import {QuestionsField} from './QuestionsField';

function PreviewButton({quizId}: {quizId: string}) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  return (
    <Button
      compact
      variant="text"
      icon="play-outline"
      label={t('quizEditor.preview')}
      onPress={() => navigation.navigate('Quiz', {mode: 'preview', quizId})}
    />
  );
}

export function QuizForm(options: QuizFormOptions) {
  const {t} = useTranslation(['content', 'common']);
  const styles = useStyles();
  const {form, submitForm, archiveQuiz, pendingStatus} = useQuizEditor(options);
  const {quiz} = options;
  const status = quiz?.status ?? 'draft';
  const otherLanguage = getOtherLanguage(quiz?.language ?? getLanguage());
  // A preview plays the saved questions, so it is hidden while the list is edited.
  const canPreview =
    quiz !== undefined &&
    quiz.questionIds.length > 0 &&
    !form.formState.dirtyFields.questionIds;

  const buildSaveProps = (targetStatus: Quiz['status']) => ({
    busy: pendingStatus === targetStatus,
    disabled: pendingStatus !== undefined,
    onPress: () => submitForm(targetStatus),
    style: styles.button,
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(quiz ? 'quizEditor.editTitle' : 'quizEditor.newTitle')}
          subtitle={quiz && t(`quizStatus.${quiz.status}`)}
          actions={canPreview && <PreviewButton quizId={quiz.id} />}
        />
      }
      footer={
        <>
          <FormError control={form.control} />
          <Row wrap align="stretch">
            <Button
              {...buildSaveProps(status)}
              variant={status === 'active' ? 'primary' : 'secondary'}
              label={t(
                status === 'draft'
                  ? 'quizEditor.saveDraft'
                  : 'common:actions.save',
              )}
            />
            {status !== 'active' && (
              <Button
                {...buildSaveProps('active')}
                label={t('quizEditor.activate')}
              />
            )}
          </Row>
        </>
      }>
      <OfflineBanner />
      <FormTextField
        control={form.control}
        name="title"
        label={t('quizEditor.title')}
        placeholder={t('quizEditor.titlePlaceholder')}
        limits={limits.QuizRequest.title}
        required
      />
      <FormTextField
        control={form.control}
        name="translatedTitle"
        label={t('quizEditor.translatedTitle', {
          language: t(`languages.${otherLanguage}`),
        })}
        limits={limits.QuizRequest.translatedTitle}
      />
      <QuestionsField control={form.control} />
      {quiz && status !== 'archived' && (
        <Button
          variant="dangerText"
          label={t('quizEditor.archive')}
          busy={pendingStatus === 'archived'}
          onPress={archiveQuiz}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(() => ({button: {flexGrow: 1, minWidth: '45%'}}));
