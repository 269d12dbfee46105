import {useTranslation} from 'react-i18next';
import {countMissingQuestions, type Quiz} from '../../../entities/quiz';
import {useAppNavigation} from '../../../shared/navigation';
import {Chip, ListRow} from '../../../shared/ui';

const STATUS_ICONS = {
  active: {icon: 'cards-outline', tone: 'primary'},
  draft: {icon: 'pencil-outline', tone: 'warning'},
  archived: {icon: 'archive-outline', tone: 'neutral'},
} as const;

export function QuizRow({quiz}: {quiz: Quiz}) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  const missingCount = countMissingQuestions(quiz.questionIds);
  const details: string[] = [
    t('questionCount', {count: quiz.questionIds.length}),
  ];
  if (quiz.status === 'draft' && missingCount > 0) {
    details.push(t('quizList.missingCount', {count: missingCount}));
  }
  return (
    <ListRow
      {...STATUS_ICONS[quiz.status]}
      title={quiz.title}
      subtitle={details.join(' · ')}
      trailing={
        quiz.isDue ? (
          <Chip label={t('quizList.due')} tone="success" />
        ) : undefined
      }
      onPress={() => navigation.navigate('QuizEditor', {quizId: quiz.id})}
    />
  );
}
