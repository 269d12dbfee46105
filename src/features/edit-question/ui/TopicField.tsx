import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useTopics} from '../../../entities/topic';
import {limits} from '../../../shared/api';
import {matchesSearch} from '../../../shared/lib';
import {FilterBar, FilterChip, FormTextField} from '../../../shared/ui';
import type {QuestionFormApi} from '../model/formValues';

const MAX_SUGGESTION_COUNT = 12;

/** Takes a topic's name, and suggests the existing topics that match it. */
export function TopicField({form}: {form: QuestionFormApi}) {
  const {t} = useTranslation('content');
  const {data: topics = [], isSuccess} = useTopics();
  const name = useWatch({control: form.control, name: 'topicName'}).trim();
  const selectedTopic = topics.find(topic =>
    [topic.name, topic.translatedName].some(
      topicName =>
        name !== '' && topicName.toLowerCase() === name.toLowerCase(),
    ),
  );
  const suggestions = topics
    .filter(topic => selectedTopic || matchesSearch(topic.name, name))
    .slice(0, MAX_SUGGESTION_COUNT);
  const isNewTopic = isSuccess && name !== '' && !selectedTopic;
  return (
    <>
      <FormTextField
        control={form.control}
        name="topicName"
        label={t('questionEditor.topic')}
        placeholder={t('questionEditor.topicPlaceholder')}
        hint={isNewTopic ? t('questionEditor.newTopicHint') : undefined}
        icon="tag-outline"
        limits={limits.QuestionRequest.topicName}
        required
      />
      {suggestions.length > 0 && (
        <FilterBar>
          {suggestions.map(topic => (
            <FilterChip
              key={topic.id}
              label={topic.name}
              selected={topic === selectedTopic}
              onPress={() =>
                form.setValue('topicName', topic.name, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </FilterBar>
      )}
    </>
  );
}
