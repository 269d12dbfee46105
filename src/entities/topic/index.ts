export {
  useMergeTopic,
  useRenameTopic,
  useTopics,
  type Topic,
} from './model/queries';
export {TopicFilterChip} from './ui/TopicFilterChip';
