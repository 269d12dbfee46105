import {getCalendarDate} from '../../../shared/lib';

export const PRESETS = [
  'last30Days',
  'lastMonth',
  'last12Months',
  'allTime',
] as const;

export type Preset = (typeof PRESETS)[number];

/** Inclusive calendar days as YYYY-MM-DD, which sort as text. */
export interface DateRange {
  from: string;
  to: string;
}

const EARLIEST_DAY = '2000-01-01';

/** `month` starts at 1. A month or day that is out of range carries over. */
function buildDay(year: number, month: number, day: number) {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

export function getPresetRange(
  preset: Preset,
  timeZone: string,
  now = Date.now(),
): DateRange {
  const {year, month, day} = getCalendarDate(now, timeZone);
  const today = buildDay(year, month, day);
  switch (preset) {
    case 'last30Days':
      return {from: buildDay(year, month, day - 29), to: today};
    case 'lastMonth':
      return {from: buildDay(year, month - 1, 1), to: buildDay(year, month, 0)};
    case 'last12Months':
      return {from: buildDay(year - 1, month, day + 1), to: today};
    case 'allTime':
      return {from: EARLIEST_DAY, to: today};
  }
}

/** Reads a typed date. The year must come first, because 01/02/2027 is ambiguous. */
export function parseDay(text: string): string | undefined {
  const match = /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/.exec(text.trim());
  if (!match) {
    return undefined;
  }
  const [year, month, day] = match.slice(1);
  const typedDay = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const exists =
    buildDay(Number(year), Number(month), Number(day)) === typedDay;
  return exists ? typedDay : undefined;
}
