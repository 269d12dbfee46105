import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecisionButtons,
  DraftCard,
  ReviewSummary,
  UndoButton,
  useDraftReview,
} from '../../features/review-drafts';
import {openContentTab, type StackScreenProps} from '../../shared/navigation';
import {
  Button,
  EmptyState,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../shared/ui';
import {ReviewHeader} from './components/ReviewHeader';

export function DraftReviewScreen({
  navigation,
  route,
}: StackScreenProps<'DraftReview'>) {
  const {t} = useTranslation('documents');
  const review = useDraftReview(route.params?.documentId);
  const [isFinishedEarly, setIsFinishedEarly] = useState(false);
  const {decisions, remainingDrafts, query} = review;
  const draft = isFinishedEarly ? undefined : remainingDrafts.at(0);

  const footer = draft && (
    <>
      {decisions.length > 0 && (
        <Row wrap justify="space-between">
          <UndoButton review={review} />
          <Button
            compact
            variant="text"
            label={t('review.finishEarly')}
            disabled={review.isSaving}
            onPress={() => setIsFinishedEarly(true)}
          />
        </Row>
      )}
      <DecisionButtons draft={draft} review={review} />
    </>
  );

  function renderContent() {
    if (draft) {
      return <DraftCard draft={draft} review={review} />;
    }
    if (decisions.length > 0) {
      return (
        <ReviewSummary
          review={review}
          onResume={() => setIsFinishedEarly(false)}
        />
      );
    }
    return (
      <EmptyState
        icon="check-all"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
        action={{
          label: t('review.openDocuments'),
          onPress: () => openContentTab(navigation, 'documents'),
        }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <ReviewHeader
          decidedCount={decisions.length}
          remainingCount={draft ? remainingDrafts.length : 0}
        />
      }
      footer={footer}>
      {/* The key starts each draft scrolled to its top. */}
      <ScrollBody key={draft?.id} onRefresh={query.refetch}>
        <QueryView query={query} skeleton={<Skeleton heights={[268, 120]} />}>
          {renderContent}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
