import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions} from 'react-native';
import {MAX_SEARCH_LENGTH, useQuestions} from '../../../entities/question';
import {MAX_QUIZ_SIZE} from '../../../entities/quiz';
import {useTopics} from '../../../entities/topic';
import {loadNextPage} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {
  Button,
  Checkbox,
  Column,
  EmptyState,
  FilterBar,
  FilterChip,
  makeStyles,
  QueryView,
  SearchField,
  Sheet,
} from '../../../shared/ui';
import {useQuestionSubtitle} from '../hooks/useQuestionSubtitle';

interface Props {
  visible: boolean;
  onDismiss: () => void;
  selectedIds: string[];
  onToggle: (questionId: string) => void;
}

function PickerContent({selectedIds, onToggle, onDismiss}: Props) {
  const {t} = useTranslation('content');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const formatSubtitle = useQuestionSubtitle();
  const {height} = useWindowDimensions();
  const [search, setSearch] = useState('');
  const [topicId, setTopicId] = useState<string>();
  const {data: topics = []} = useTopics();
  const query = useQuestions({status: 'approved', search, topicId});
  const isFull = selectedIds.length >= MAX_QUIZ_SIZE;

  function writeQuestion() {
    onDismiss();
    navigation.navigate('QuestionEditor');
  }

  return (
    // A fixed height keeps the search field still while the results change.
    <Column style={[styles.content, {height}]}>
      <SearchField
        label={t('questionList.search')}
        value={search}
        onChangeText={setSearch}
        maxLength={MAX_SEARCH_LENGTH}
      />
      {topics.length > 1 && (
        <FilterBar>
          {topics.map(topic => (
            <FilterChip
              key={topic.id}
              label={topic.name}
              selected={topic.id === topicId}
              onPress={() =>
                setTopicId(topic.id === topicId ? undefined : topic.id)
              }
            />
          ))}
        </FilterBar>
      )}
      <QueryView query={query} showBanner={false}>
        {({items}) => (
          <FlatList
            data={items}
            style={styles.list}
            keyboardShouldPersistTaps="handled"
            onEndReached={() => loadNextPage(query)}
            renderItem={({item}) => (
              <Checkbox
                title={item.statement}
                subtitle={formatSubtitle(item)}
                checked={selectedIds.includes(item.id)}
                disabled={isFull && !selectedIds.includes(item.id)}
                onChange={() => onToggle(item.id)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="comment-question-outline"
                title={t('quizEditor.noApprovedTitle')}
                message={t('quizEditor.noApprovedMessage')}
                action={{
                  label: t('shortcuts.question.title'),
                  onPress: writeQuestion,
                }}
              />
            }
          />
        )}
      </QueryView>
    </Column>
  );
}

export function QuestionPicker(props: Props) {
  const {t} = useTranslation('content');
  return (
    <Sheet
      visible={props.visible}
      onDismiss={props.onDismiss}
      title={t('quizEditor.pickQuestions')}
      scroll={false}
      footer={
        <Button
          label={t('quizEditor.donePicking', {
            count: props.selectedIds.length,
            max: MAX_QUIZ_SIZE,
          })}
          onPress={props.onDismiss}
        />
      }>
      <PickerContent {...props} />
    </Sheet>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  content: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  list: {marginHorizontal: -spacing.lg},
}));
