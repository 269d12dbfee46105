import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../../shared/navigation';
import {Button, Column, EmptyState} from '../../../shared/ui';
import type {DraftReview} from '../hooks/useDraftReview';
import {QuizOffer} from './QuizOffer';
import {UndoButton} from './UndoButton';

interface Props {
  review: DraftReview;
  onResume: () => void;
}

export function ReviewSummary({review, onResume}: Props) {
  const {t} = useTranslation('documents');
  const navigation = useAppNavigation();
  const approvedDrafts = review.decisions
    .filter(({status}) => status === 'approved')
    .map(({draft}) => draft);
  const discardedCount = review.decisions.length - approvedDrafts.length;
  const hasApprovals = approvedDrafts.length > 0;
  return (
    <EmptyState
      icon="check-all"
      tone={hasApprovals ? 'success' : 'neutral'}
      title={t('summary.title', {count: approvedDrafts.length})}
      message={
        discardedCount > 0
          ? t('summary.discarded', {count: discardedCount})
          : undefined
      }>
      <Column gap="sm">
        {hasApprovals && <QuizOffer approvedDrafts={approvedDrafts} />}
        {review.remainingDrafts.length > 0 ? (
          <Button
            compact
            variant="text"
            label={t('review.resume')}
            onPress={onResume}
          />
        ) : (
          <UndoButton review={review} />
        )}
        <Button
          compact
          variant="text"
          label={t('summary.close')}
          onPress={navigation.goBack}
        />
      </Column>
    </EmptyState>
  );
}
