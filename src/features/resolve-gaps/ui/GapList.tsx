import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useGaps, useResolveGap, type Gap} from '../../../entities/gap';
import {loadNextPage} from '../../../shared/api';
import {
  EmptyState,
  FilterBar,
  FilterChip,
  List,
  QueryView,
  Skeleton,
  useSnackbar,
} from '../../../shared/ui';
import {GapCard} from './GapCard';
import {ResolveGapSheets} from './ResolveGapSheets';

const STATUSES = ['open', 'resolved'] as const;
const SKELETON_HEIGHTS = [124, 124, 124];

export function GapList() {
  const {t} = useTranslation('assistant');
  const [status, setStatus] = useState<Gap['status']>('open');
  const [selectedGap, setSelectedGap] = useState<Gap>();
  const {showMessage, showError} = useSnackbar();
  const query = useGaps(status);
  const mutation = useResolveGap();
  const resolvingGapId = mutation.isPending
    ? mutation.variables.gapId
    : undefined;

  function resolveGap(gap: Gap, documentId?: string) {
    mutation
      .mutateAsync({gapId: gap.id, documentId})
      .then(() => showMessage(t('gaps.resolved')), showError);
  }

  return (
    <>
      <FilterBar>
        {STATUSES.map(option => (
          <FilterChip
            key={option}
            label={t(`gaps.status.${option}`)}
            selected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </FilterBar>
      <QueryView
        query={query}
        skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
        {gaps => (
          <List
            data={gaps}
            keyExtractor={gap => gap.id}
            renderItem={({item}) => (
              <GapCard
                gap={item}
                isResolving={item.id === resolvingGapId}
                onResolvePress={() => setSelectedGap(item)}
              />
            )}
            onRefresh={query.refetch}
            onEndReached={() => loadNextPage(query)}
            ListEmptyComponent={
              <EmptyState
                icon="message-check-outline"
                tone={status === 'open' ? 'success' : 'neutral'}
                title={t(`gaps.empty.${status}.title`)}
                message={t(`gaps.empty.${status}.message`)}
              />
            }
          />
        )}
      </QueryView>
      <ResolveGapSheets
        gap={selectedGap}
        onDismiss={() => setSelectedGap(undefined)}
        onResolve={resolveGap}
      />
    </>
  );
}
