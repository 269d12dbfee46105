import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSaveAutoPilot} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {Banner, ListGroup, SwitchRow} from '../../../shared/ui';
import {toAutoPilotSettings, toAutoPilotValues} from '../lib/autoPilotValues';
import {AutoPilotPreview} from './AutoPilotPreview';
import {RotationFields} from './RotationFields';
import {SettingsForm} from './SettingsForm';

interface Props {
  settings: Schemas['CycleSettings'];
  onRefresh: () => Promise<unknown>;
}

export function AutoPilotForm({settings, onRefresh}: Props) {
  const {t} = useTranslation('cycleSettings');
  const {mutateAsync: saveAutoPilot} = useSaveAutoPilot();
  const form = useForm({
    values: toAutoPilotValues(settings.autoPilot),
    resetOptions: {keepDirtyValues: true},
  });
  const {field: enabled} = useController({
    control: form.control,
    name: 'enabled',
  });
  const {activePerCycle, restInterval} = toAutoPilotSettings(form.watch());

  const getTimingMessage = () => {
    if (!enabled.value) {
      return settings.autoPilot.enabled
        ? t('autoPilot.stopsNow')
        : t('autoPilot.offHint');
    }
    return settings.dueQuizCount === 0
      ? t('autoPilot.startsNow')
      : t('autoPilot.startsNextCycle');
  };

  return (
    <SettingsForm
      form={form}
      save={values => saveAutoPilot(toAutoPilotSettings(values))}
      savedMessage={t('autoPilot.saved')}
      onRefresh={onRefresh}>
      <ListGroup>
        <SwitchRow
          title={t('autoPilot.enable')}
          subtitle={t('autoPilot.enableHint')}
          value={enabled.value}
          onChange={enabled.onChange}
        />
      </ListGroup>
      {enabled.value && (
        <RotationFields
          control={form.control}
          requiredPerCycle={settings.rules.requiredPerCycle}
        />
      )}
      <Banner message={getTimingMessage()} />
      {enabled.value && (
        <AutoPilotPreview
          activePerCycle={activePerCycle}
          restInterval={restInterval}
        />
      )}
    </SettingsForm>
  );
}
