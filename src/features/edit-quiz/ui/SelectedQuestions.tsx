import {useTranslation} from 'react-i18next';
import {useQuestions} from '../../../entities/question';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Chip,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
} from '../../../shared/ui';
import {useQuestionSubtitle} from '../hooks/useQuestionSubtitle';

interface Props {
  questionIds: string[];
  onRemove: (questionId: string) => void;
}

export function SelectedQuestions({questionIds, onRemove}: Props) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  const formatSubtitle = useQuestionSubtitle();
  const query = useQuestions({ids: questionIds});
  return (
    <QueryView query={query} showBanner={false}>
      {({items}) => (
        <ListGroup>
          {questionIds
            .flatMap(questionId => items.filter(({id}) => id === questionId))
            .map(question => (
              <ListRow
                key={question.id}
                title={question.statement}
                subtitle={formatSubtitle(question)}
                trailing={
                  question.status !== 'approved' && (
                    <Chip
                      tone="error"
                      label={t(`questionStatus.${question.status}`)}
                    />
                  )
                }
                onPress={() =>
                  navigation.navigate('QuestionEditor', {
                    questionId: question.id,
                  })
                }
                action={
                  <IconButton
                    icon="close"
                    color="textSecondary"
                    label={t('quizEditor.removeQuestion', {
                      statement: question.statement,
                    })}
                    onPress={() => onRemove(question.id)}
                  />
                }
              />
            ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
