import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSaveCycleRules} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {GoalFields} from './GoalFields';
import {ScheduleFields} from './ScheduleFields';
import {SettingsForm} from './SettingsForm';

interface Props {
  settings: Schemas['CycleSettings'];
  onRefresh: () => Promise<unknown>;
}

export function CycleRulesForm({settings, onRefresh}: Props) {
  const {t} = useTranslation('cycleSettings');
  const {mutateAsync: saveRules} = useSaveCycleRules();
  const form = useForm({
    values: settings.rules,
    resetOptions: {keepDirtyValues: true},
  });
  return (
    <SettingsForm
      form={form}
      save={saveRules}
      savedMessage={t('saved')}
      onRefresh={onRefresh}>
      <GoalFields control={form.control} dueQuizCount={settings.dueQuizCount} />
      <ScheduleFields control={form.control} settings={settings} />
    </SettingsForm>
  );
}
