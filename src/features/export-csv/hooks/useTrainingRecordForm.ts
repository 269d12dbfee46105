import {useForm} from 'react-hook-form';
import {useActiveTeam} from '../../../entities/team';
import {createSubmitHandler, useApi} from '../../../shared/api';
import {
  getPresetRange,
  parseDay,
  type DateRange,
  type Preset,
} from '../lib/dateRange';
import {useShareCsv} from './useShareCsv';

export interface RecordValues {
  /** Empty for the whole team. */
  memberId: string;
  period: Preset | 'custom';
  /** The typed dates of the custom period. */
  firstDay: string;
  lastDay: string;
}

export function useTrainingRecordForm(initialMemberId = '') {
  const api = useApi();
  const {id: teamId, timezone} = useActiveTeam();
  const shareCsv = useShareCsv();
  const initialRange = getPresetRange('last30Days', timezone);
  const form = useForm<RecordValues>({
    defaultValues: {
      memberId: initialMemberId,
      // One person's record is saved before their removal, so it must be complete.
      period: initialMemberId ? 'allTime' : 'last30Days',
      firstDay: initialRange.from,
      lastDay: initialRange.to,
    },
  });

  function getRange({period, firstDay, lastDay}: RecordValues): DateRange {
    return period === 'custom'
      ? {from: parseDay(firstDay) ?? firstDay, to: parseDay(lastDay) ?? lastDay}
      : getPresetRange(period, timezone);
  }

  const submit = createSubmitHandler(form, async values => {
    const range = getRange(values);
    const content = await api.downloadBytes('/teams/{teamId}/training-record', {
      path: {teamId},
      query: {...range, memberId: values.memberId || undefined},
    });
    await shareCsv(`training-record-${range.to}`, content);
  });

  return {control: form.control, submit};
}
