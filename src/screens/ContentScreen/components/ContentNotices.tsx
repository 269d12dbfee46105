import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow} from '../../../shared/ui';
import type {StatusFilter} from './QuestionFilters';

interface Props {
  summary: Schemas['ContentSummary'];
  onShowQuestions: (filter: StatusFilter) => void;
}

/** Links to the content that is waiting for an admin. */
export function ContentNotices({summary, onShowQuestions}: Props) {
  const {t} = useTranslation('content');
  const navigation = useAppNavigation();
  const {openReportCount, draftCount, needsReviewCount} = summary;
  if (openReportCount + draftCount + needsReviewCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      {openReportCount > 0 && (
        <ListRow
          icon="flag-outline"
          tone="error"
          title={t('notices.reports', {count: openReportCount})}
          onPress={() => navigation.navigate('QuestionReports')}
        />
      )}
      {draftCount > 0 && (
        <ListRow
          icon="file-edit-outline"
          tone="warning"
          title={t('notices.drafts', {count: draftCount})}
          onPress={() => navigation.navigate('DraftReview')}
        />
      )}
      {needsReviewCount > 0 && (
        <ListRow
          icon="eye-check-outline"
          tone="warning"
          title={t('notices.needsReview', {count: needsReviewCount})}
          onPress={() => onShowQuestions('needsReview')}
        />
      )}
    </ListGroup>
  );
}
