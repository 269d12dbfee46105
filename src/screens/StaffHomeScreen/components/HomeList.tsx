import {useTranslation} from 'react-i18next';
import type {MergedHome} from '../../../entities/home';
import {NotificationBanner} from '../../../features/receive-notifications';
import {SyncBanners} from '../../../features/sync-attempts';
import {Banner, EmptyState, List, SectionTitle} from '../../../shared/ui';
import {ProgressCard} from './ProgressCard';
import {QuizRow} from './QuizRow';
import {ReviewRow} from './ReviewRow';
import {WinCard} from './WinCard';

interface Props {
  home: MergedHome;
  onRefresh: () => Promise<unknown>;
}

export function HomeList({home, onRefresh}: Props) {
  const {t} = useTranslation('home');
  const {cycle, progress, quizzes, review, wonCycleId} = home;
  const header = (
    <>
      <SyncBanners />
      {wonCycleId && <WinCard cycleId={wonCycleId} />}
      {progress.isResting && (
        <Banner
          icon="sleep"
          title={t('rest.title')}
          message={t('rest.message')}
        />
      )}
      {quizzes.length > 0 && (
        <>
          <ProgressCard cycle={cycle} progress={progress} />
          <SectionTitle
            title={t(`due.${progress.isResting ? 'resting' : cycle.length}`)}
          />
        </>
      )}
    </>
  );
  const footer = (
    <>
      {review.cards.length > 0 && <ReviewRow review={review} />}
      <NotificationBanner />
    </>
  );
  return (
    <List
      grouped
      data={[
        ...quizzes.filter(quiz => !quiz.score),
        ...quizzes.filter(quiz => quiz.score),
      ]}
      keyExtractor={quiz => quiz.id}
      renderItem={({item}) => <QuizRow quiz={item} />}
      onRefresh={onRefresh}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          icon="cards-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      }
    />
  );
}
