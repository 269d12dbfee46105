import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits, type Schemas} from '../../../shared/api';
import {formatPercent} from '../../../shared/lib';
import {
  Banner,
  Column,
  ListGroup,
  SectionTitle,
  Stepper,
  Text,
} from '../../../shared/ui';

const GOAL_STEP = 5;

interface Props {
  control: Control<Schemas['CycleRules']>;
  dueQuizCount: number;
}

export function GoalFields({control, dueQuizCount}: Props) {
  const {t} = useTranslation('cycleSettings');
  const required = useController({control, name: 'requiredPerCycle'});
  const goal = useController({control, name: 'accuracyGoal'});
  const {requiredPerCycle, accuracyGoal} = limits.CycleRules;
  return (
    <>
      <Column gap="none">
        <SectionTitle title={t('goal.title')} />
        <Text variant="small" color="textSecondary">
          {t('goal.appliesNow')}
        </Text>
      </Column>
      <ListGroup>
        <Stepper
          title={t('goal.requiredPerCycle')}
          subtitle={t('goal.requiredPerCycleHint')}
          min={requiredPerCycle.minimum}
          max={requiredPerCycle.maximum}
          value={required.field.value}
          onChange={required.field.onChange}
        />
        <Stepper
          title={t('goal.accuracyGoal')}
          subtitle={t('goal.accuracyGoalHint')}
          min={accuracyGoal.minimum}
          max={accuracyGoal.maximum}
          step={GOAL_STEP}
          formatValue={formatPercent}
          value={goal.field.value}
          onChange={goal.field.onChange}
        />
      </ListGroup>
      {required.fieldState.error && (
        <Banner tone="error" message={required.fieldState.error.message} />
      )}
      {required.field.value > dueQuizCount && (
        <Banner
          tone="warning"
          message={
            dueQuizCount === 0
              ? t('goal.nothingDue')
              : t('goal.exceedsDue', {count: dueQuizCount})
          }
        />
      )}
    </>
  );
}
