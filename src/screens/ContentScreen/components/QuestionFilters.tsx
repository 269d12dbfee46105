import {useTranslation} from 'react-i18next';
import type {QuestionFilter} from '../../../entities/question';
import {TopicFilterChip} from '../../../entities/topic';
import {FilterBar, FilterChip} from '../../../shared/ui';

const TOGGLES = ['approved', 'draft', 'needsReview', 'retired'] as const;

export type StatusFilter = 'all' | (typeof TOGGLES)[number];

export function toQuestionFilter(statusFilter: StatusFilter): QuestionFilter {
  switch (statusFilter) {
    case 'all':
      return {};
    case 'needsReview':
      return {needsReview: true};
    default:
      return {status: statusFilter};
  }
}

interface Props {
  statusFilter: StatusFilter;
  onStatusFilterChange: (filter: StatusFilter) => void;
  topicId: string | undefined;
  onTopicChange: (topicId: string | undefined) => void;
}

export function QuestionFilters({
  statusFilter,
  onStatusFilterChange,
  topicId,
  onTopicChange,
}: Props) {
  const {t} = useTranslation('content');
  return (
    <FilterBar>
      <TopicFilterChip topicId={topicId} onChange={onTopicChange} />
      {TOGGLES.map(filter => (
        <FilterChip
          key={filter}
          label={t(`questionList.filters.${filter}`)}
          selected={filter === statusFilter}
          onPress={() =>
            onStatusFilterChange(filter === statusFilter ? 'all' : filter)
          }
        />
      ))}
    </FilterBar>
  );
}
