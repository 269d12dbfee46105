import {useTranslation} from 'react-i18next';
import {NotificationBanner} from '../../../features/receive-notifications';
import type {Schemas} from '../../../shared/api';
import {SectionTitle} from '../../../shared/ui';
import {AccuracyTrend} from './AccuracyTrend';
import {AttentionList} from './AttentionList';
import {Briefing} from './Briefing';
import {GoalSummary} from './GoalSummary';
import {SetupChecklist} from './SetupChecklist';

/** Everything above the list of people. */
export function OverviewSections({overview}: {overview: Schemas['Overview']}) {
  const {t} = useTranslation('overview');
  const {setup, briefing, trend, members, accuracyGoal} = overview;
  const isSetUp = setup.hasStaff && setup.hasAttempt;
  const hasTrend = trend.some(
    ({isOpen, answerCount}) => !isOpen && answerCount > 0,
  );
  return (
    <>
      {isSetUp ? (
        <GoalSummary overview={overview} />
      ) : (
        <SetupChecklist setup={setup} />
      )}
      <NotificationBanner />
      <AttentionList overview={overview} />
      {briefing.length > 0 && <Briefing mistakes={briefing} />}
      {hasTrend && <AccuracyTrend trend={trend} accuracyGoal={accuracyGoal} />}
      {members.length > 0 && <SectionTitle title={t('people.title')} />}
    </>
  );
}
