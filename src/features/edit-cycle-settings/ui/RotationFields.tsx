import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {limits} from '../../../shared/api';
import {Banner, ListGroup, Stepper, SwitchRow} from '../../../shared/ui';
import type {AutoPilotValues} from '../lib/autoPilotValues';

interface Props {
  control: Control<AutoPilotValues>;
  requiredPerCycle: number;
}

export function RotationFields({control, requiredPerCycle}: Props) {
  const {t} = useTranslation('cycleSettings');
  const active = useController({control, name: 'activePerCycle'});
  const {field: hasRests} = useController({control, name: 'hasRests'});
  const {field: interval} = useController({control, name: 'restInterval'});
  const {activePerCycle, restInterval} = limits.AutoPilotSettings;
  return (
    <>
      <ListGroup>
        <Stepper
          title={t('autoPilot.activePerCycle')}
          subtitle={t('autoPilot.activePerCycleHint', {
            count: requiredPerCycle,
          })}
          min={requiredPerCycle}
          max={activePerCycle.maximum}
          value={active.field.value}
          onChange={active.field.onChange}
        />
        <SwitchRow
          title={t('autoPilot.rests')}
          subtitle={t('autoPilot.restsHint')}
          value={hasRests.value}
          onChange={hasRests.onChange}
        />
        {hasRests.value && (
          <Stepper
            title={t('autoPilot.restInterval')}
            min={restInterval.minimum}
            max={restInterval.maximum}
            subtitle={t('autoPilot.restIntervalHint', {count: interval.value})}
            value={interval.value}
            onChange={interval.onChange}
          />
        )}
      </ListGroup>
      {active.fieldState.error && (
        <Banner tone="error" message={active.fieldState.error.message} />
      )}
    </>
  );
}
