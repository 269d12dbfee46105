import {useTranslation} from 'react-i18next';
import {useTeamMap} from '../../../entities/knowledge';
import type {Schemas} from '../../../shared/api';
import {formatList} from '../../../shared/lib';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {
  Banner,
  EmptyState,
  QueryView,
  ScrollBody,
  Skeleton,
} from '../../../shared/ui';
import {TeamMapGrid} from './TeamMapGrid';

function BelowGoalBanner({map}: {map: Schemas['TeamMap']}) {
  const {t} = useTranslation('knowledge');
  const names = map.topics
    .filter(topic => topic.isHighlighted)
    .map(topic => topic.name);
  if (names.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      message={t('teamMap.belowGoal', {
        count: names.length,
        topics: formatList(names),
        goal: map.accuracyGoal,
      })}
    />
  );
}

function EmptyTeamMap({hasTopics}: {hasTopics: boolean}) {
  const {t} = useTranslation('knowledge');
  const navigation = useAppNavigation();
  return hasTopics ? (
    <EmptyState
      icon="account-group-outline"
      title={t('teamMap.noStaffTitle')}
      message={t('teamMap.noStaffMessage')}
      action={{
        label: t('teamMap.invite'),
        onPress: () => navigation.navigate('Invite'),
      }}
    />
  ) : (
    <EmptyState
      icon="view-grid-outline"
      title={t('map.emptyTitle')}
      message={t('teamMap.noTopicsMessage')}
      action={{
        label: t('teamMap.addQuestions'),
        onPress: () => openContentTab(navigation),
      }}
    />
  );
}

export function TeamMapView() {
  const query = useTeamMap();
  return (
    <QueryView query={query} skeleton={<Skeleton heights={[44, 300]} />}>
      {map =>
        map.topics.length === 0 || map.members.length === 0 ? (
          <ScrollBody onRefresh={query.refetch}>
            <EmptyTeamMap hasTopics={map.topics.length > 0} />
          </ScrollBody>
        ) : (
          <>
            <BelowGoalBanner map={map} />
            <TeamMapGrid map={map} onRefresh={query.refetch} />
          </>
        )
      }
    </QueryView>
  );
}
