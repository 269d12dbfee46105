import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FilterChip, OptionSheet} from '../../../shared/ui';
import {useTopics} from '../hooks/queries';

const ALL_TOPICS = '';

interface Props {
  topicId: string | undefined;
  onChange: (topicId: string | undefined) => void;
}

export function TopicFilterChip({topicId, onChange}: Props) {
  const {t} = useTranslation('content');
  const {data: topics = []} = useTopics();
  const [isOpen, setIsOpen] = useState(false);
  const selectedTopic = topics.find(topic => topic.id === topicId);
  return (
    <>
      <FilterChip
        dropdown
        label={selectedTopic?.name ?? t('questionList.allTopics')}
        selected={topicId !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={t('questionEditor.topic')}
        options={[
          {value: ALL_TOPICS, label: t('questionList.allTopics')},
          ...topics.map(topic => ({value: topic.id, label: topic.name})),
        ]}
        value={topicId ?? ALL_TOPICS}
        onSelect={value => onChange(value === ALL_TOPICS ? undefined : value)}
      />
    </>
  );
}
