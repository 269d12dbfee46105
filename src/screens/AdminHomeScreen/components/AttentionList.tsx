import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {RemindButton} from '../../../features/remind-members';
import type {Schemas} from '../../../shared/api';
import {formatList, formatPercent, formatShortName} from '../../../shared/lib';
import {openContentTab, useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow, SectionTitle} from '../../../shared/ui';

export function AttentionList({overview}: {overview: Schemas['Overview']}) {
  const {t} = useTranslation('overview');
  const navigation = useAppNavigation();
  const isPro = useActiveTeam().plan === 'pro';
  const {sharedGaps, openGapCount, openReportCount, accuracyGoal} = overview;
  const behindMembers = overview.members.filter(member => member.isBehind);
  const hasNothingDue =
    overview.requiredCount === 0 && overview.setup.hasAttempt;

  const rows = [
    hasNothingDue && (
      <ListRow
        key="nothingDue"
        icon="cards-outline"
        tone="warning"
        title={t('attention.nothingDue')}
        subtitle={t('attention.nothingDueDetail')}
        onPress={() => openContentTab(navigation, 'quizzes')}
      />
    ),
    behindMembers.length > 0 && (
      <ListRow
        key="behind"
        icon="account-clock-outline"
        tone="warning"
        title={t('attention.behind', {count: behindMembers.length})}
        subtitle={formatList(
          behindMembers.map(member => formatShortName(member.displayName)),
        )}
        action={
          <RemindButton
            isReminded={behindMembers.every(member => member.wasRemindedToday)}
          />
        }
      />
    ),
    ...sharedGaps.map(({topicId, name, percentKnown}) => (
      <ListRow
        key={topicId}
        icon="alert-outline"
        tone="error"
        title={t('attention.sharedGap', {topic: name})}
        subtitle={t('attention.sharedGapDetail', {
          percent: formatPercent(percentKnown),
          goal: accuracyGoal,
        })}
        onPress={() =>
          navigation.popTo('Tabs', {screen: 'Team', params: {segment: 'map'}})
        }
      />
    )),
    isPro && openGapCount > 0 && (
      <ListRow
        key="gaps"
        icon="message-question-outline"
        title={t('attention.openGaps', {count: openGapCount})}
        subtitle={t('attention.openGapsDetail')}
        onPress={() =>
          navigation.popTo('Tabs', {
            screen: 'Assistant',
            params: {segment: 'gaps'},
          })
        }
      />
    ),
    openReportCount > 0 && (
      <ListRow
        key="reports"
        icon="flag-outline"
        title={t('attention.openReports', {count: openReportCount})}
        subtitle={t('attention.openReportsDetail')}
        onPress={() => navigation.navigate('QuestionReports')}
      />
    ),
  ].filter(Boolean);

  if (rows.length === 0 && !overview.setup.hasAttempt) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('attention.title')} />
      <ListGroup>
        {rows.length > 0 ? (
          rows
        ) : (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('attention.allClear')}
            subtitle={t('attention.allClearDetail')}
          />
        )}
      </ListGroup>
    </>
  );
}
