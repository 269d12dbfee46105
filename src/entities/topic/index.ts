export {
  useMergeTopic,
  useRenameTopic,
  useTopics,
  type Topic,
} from './hooks/queries';
export {TopicFilterChip} from './ui/TopicFilterChip';
