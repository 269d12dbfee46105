import {useTranslation} from 'react-i18next';
import {useMistakes, type MistakeScope} from '../../../entities/knowledge';
import {loadNextPage} from '../../../shared/api';
import {EmptyState, List, QueryView, Skeleton} from '../../../shared/ui';
import {MistakeCard} from './MistakeCard';

const EMPTY_MESSAGE_KEYS = {
  own: 'mistakes.emptyOwn',
  member: 'mistakes.emptyMember',
  team: 'mistakes.emptyTeam',
} as const;

/** Missed questions, highest error rate first. */
export function MistakeList({scope}: {scope: MistakeScope}) {
  const {t} = useTranslation('knowledge');
  const query = useMistakes(scope);
  return (
    <QueryView query={query} skeleton={<Skeleton heights={[124, 124, 124]} />}>
      {({pages}) => (
        <List
          data={pages.flatMap(page => page.items)}
          keyExtractor={mistake => mistake.questionId}
          renderItem={({item}) => (
            <MistakeCard
              mistake={item}
              showExplanation={scope.kind === 'own'}
            />
          )}
          onRefresh={query.refetch}
          onEndReached={() => loadNextPage(query)}
          ListEmptyComponent={
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('mistakes.emptyTitle')}
              message={t(EMPTY_MESSAGE_KEYS[scope.kind])}
            />
          }
        />
      )}
    </QueryView>
  );
}
