import {useMemo} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useCycleText} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {
  Banner,
  FieldFrame,
  SectionTitle,
  SegmentedControl,
} from '../../../shared/ui';
import {listHourOptions, listWeekdayOptions} from '../lib/boundaryOptions';
import {listTimezoneOptions} from '../lib/timezoneOptions';
import {OptionField} from './OptionField';

const LENGTHS = ['daily', 'weekly', 'fortnightly'] as const;

interface Props {
  control: Control<Schemas['CycleRules']>;
  settings: Schemas['CycleSettings'];
}

export function ScheduleFields({control, settings}: Props) {
  const {t} = useTranslation('cycleSettings');
  const {formatEndsAt} = useCycleText();
  const {locale} = useServices();
  const {field: length} = useController({control, name: 'cycleLength'});
  const savedTimezone = settings.rules.timezone;
  const timezoneOptions = useMemo(
    () => listTimezoneOptions([savedTimezone, locale.getTimezone()]),
    [savedTimezone, locale],
  );

  return (
    <>
      <SectionTitle title={t('schedule.title')} />
      <Banner
        icon="calendar-clock"
        title={formatEndsAt(settings.openCycle)}
        message={t(
          settings.hasCountedAttempts
            ? 'schedule.appliesNextCycle'
            : 'schedule.appliesNow',
        )}
      />
      <FieldFrame label={t('schedule.length')}>
        <SegmentedControl
          label={t('schedule.length')}
          options={LENGTHS.map(value => ({
            value,
            label: t(`schedule.lengths.${value}`),
          }))}
          value={length.value}
          onChange={length.onChange}
        />
      </FieldFrame>
      {length.value !== 'daily' && (
        <OptionField
          control={control}
          name="boundaryWeekday"
          label={t('schedule.weekday')}
          options={listWeekdayOptions()}
        />
      )}
      <OptionField
        control={control}
        name="boundaryHour"
        label={t('schedule.hour')}
        hint={t('schedule.hourHint')}
        options={listHourOptions()}
      />
      <OptionField
        control={control}
        name="timezone"
        label={t('schedule.timezone')}
        options={timezoneOptions}
      />
    </>
  );
}
