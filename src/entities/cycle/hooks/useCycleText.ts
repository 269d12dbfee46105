import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {formatDate, formatTime, formatWeekday} from '../../../shared/lib';

type Cycle = Schemas['Cycle'];

const HOUR_MS = 3_600_000;
/** Beyond this distance a weekday's name could also mean today. */
const WEEKDAY_RANGE_MS = 6 * 24 * HOUR_MS;
/** An end in the early morning belongs to the previous working day. */
const LAST_DAY_OFFSET_MS = 12 * HOUR_MS;

/** Returns the wording of cycles. Dates and times are in the team's timezone. */
export function useCycleText() {
  const {t} = useTranslation('leaderboard');

  /** Formats "This week". */
  const formatPeriod = (length: Cycle['length']) => t(`period.${length}`);

  /** Formats "Ends Monday at 4:00 AM". */
  const formatEndsAt = (
    {endsAt, timezone}: Pick<Cycle, 'endsAt' | 'timezone'>,
    now = Date.now(),
  ) => {
    const isNear = Date.parse(endsAt) - now < WEEKDAY_RANGE_MS;
    const time = formatTime(endsAt, timezone);
    return t('endsAt', {
      day: (isNear ? formatWeekday : formatDate)(endsAt, timezone),
      time,
      // Spanish inflects the article by the hour: "a la 1:00", "a las 4:00".
      count: parseInt(time, 10),
    });
  };

  /** Formats "Jan 4 – Jan 10", or one date for a cycle of one day. */
  const formatDateRange = ({
    startsAt,
    endsAt,
    timezone,
  }: Pick<Cycle, 'startsAt' | 'endsAt' | 'timezone'>) => {
    const first = formatDate(startsAt, timezone);
    const last = formatDate(Date.parse(endsAt) - LAST_DAY_OFFSET_MS, timezone);
    return first === last ? first : t('dateRange', {first, last});
  };

  return {formatPeriod, formatEndsAt, formatDateRange};
}
