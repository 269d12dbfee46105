import {formatTime, formatWeekday} from '../../../shared/lib';
import type {Option} from '../../../shared/ui';

/** Monday first; the API counts from Sunday as 0. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const HOUR_COUNT = 24;

function getSampleInstant(weekday: number, hour: number): number {
  // 2023-01-01 is a Sunday.
  return Date.UTC(2023, 0, 1 + weekday, hour);
}

export function listWeekdayOptions(): Option<number>[] {
  return WEEKDAYS.map(weekday => {
    const name = formatWeekday(getSampleInstant(weekday, 0), 'UTC');
    return {value: weekday, label: name[0].toUpperCase() + name.slice(1)};
  });
}

export function listHourOptions(): Option<number>[] {
  return Array.from({length: HOUR_COUNT}, (_, hour) => ({
    value: hour,
    label: formatTime(getSampleInstant(0, hour), 'UTC'),
  }));
}
