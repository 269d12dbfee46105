import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {useProGate} from '../../../features/upgrade-plan';
import {formatPercent} from '../../../shared/lib';
import {useAppNavigation} from '../../../shared/navigation';
import {ListGroup, ListRow, SectionTitle} from '../../../shared/ui';

export function TrainingSection() {
  const {t} = useTranslation(['settings', 'cycleSettings']);
  const navigation = useAppNavigation();
  const team = useActiveTeam();
  const {isPro} = useProGate();
  const autoPilotState = team.autopilot ? t('rows.on') : t('rows.off');
  return (
    <>
      <SectionTitle title={t('sections.training')} />
      <ListGroup>
        <ListRow
          icon="calendar-refresh-outline"
          tone="success"
          title={t('cycleSettings:title')}
          subtitle={t('rows.cycleRules', {
            length: t(`cycleSettings:schedule.lengths.${team.cycleLength}`),
            count: team.requiredPerCycle,
            goal: formatPercent(team.accuracyGoal),
          })}
          onPress={() => navigation.navigate('CycleSettings')}
        />
        <ListRow
          icon="autorenew"
          tone="success"
          title={t('cycleSettings:autoPilot.title')}
          subtitle={isPro ? autoPilotState : t('rows.proOnly')}
          onPress={() => navigation.navigate('AutoPilot')}
        />
        <ListRow
          icon="file-download-outline"
          tone="success"
          title={t('rows.trainingRecord')}
          subtitle={t('rows.trainingRecordHint')}
          onPress={() => navigation.navigate('TrainingRecord')}
        />
      </ListGroup>
    </>
  );
}
