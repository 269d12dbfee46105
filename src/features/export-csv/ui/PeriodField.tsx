import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useActiveTeam} from '../../../entities/team';
import {translateError} from '../../../shared/i18n';
import {formatFullDate} from '../../../shared/lib';
import {FormTextField, SelectField} from '../../../shared/ui';
import type {RecordValues} from '../hooks/useTrainingRecordForm';
import {getPresetRange, parseDay, PRESETS} from '../lib/dateRange';

const PERIODS = [...PRESETS, 'custom'] as const;

interface Props {
  control: Control<RecordValues>;
}

function DayField({control, name}: Props & {name: 'firstDay' | 'lastDay'}) {
  const {t} = useTranslation('transfer');
  const {timezone} = useActiveTeam();
  const firstDay = parseDay(useWatch({control, name: 'firstDay'}));

  function validateDay(text: string) {
    const day = parseDay(text);
    if (!day) {
      return t('record.invalidDate', {
        example: getPresetRange('lastMonth', timezone).to,
      });
    }
    return name === 'lastDay' && firstDay && day < firstDay
      ? translateError('invalid_date_range')
      : undefined;
  }

  return (
    <FormTextField
      required
      control={control}
      name={name}
      label={t(`record.${name}`)}
      hint={t('record.dateHint')}
      icon="calendar-outline"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      validate={validateDay}
    />
  );
}

export function PeriodField({control}: Props) {
  const {t} = useTranslation('transfer');
  const {timezone} = useActiveTeam();
  const {field} = useController({control, name: 'period'});

  function formatRange(period: RecordValues['period']) {
    if (period === 'custom' || period === 'allTime') {
      return undefined;
    }
    const {from, to} = getPresetRange(period, timezone);
    return `${formatFullDate(from, 'UTC')} – ${formatFullDate(to, 'UTC')}`;
  }

  return (
    <>
      <SelectField
        label={t('record.period')}
        hint={formatRange(field.value)}
        options={PERIODS.map(period => ({
          value: period,
          label: t(`record.periods.${period}`),
          subtitle: formatRange(period),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value === 'custom' && (
        <>
          <DayField control={control} name="firstDay" />
          <DayField control={control} name="lastDay" />
        </>
      )}
    </>
  );
}
