import {getLanguage, i18n, type Language} from '../i18n';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

const LOCALES: Record<Language, string> = {en: 'en-US', es: 'es-US'};

/** An RFC 3339 timestamp, epoch milliseconds or a Date. */
type Instant = string | number | Date;

/** An older phone lacks newer zone names, such as Europe/Kyiv, and uses its own zone. */
function createFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, {...options, timeZone: undefined});
  }
}

function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions) {
  return createFormatter(LOCALES[getLanguage()], options).format(
    new Date(instant),
  );
}

/** Returns the date of `instant` in `timeZone`. `month` starts at 1. */
export function getCalendarDate(instant: Instant, timeZone: string) {
  const [month, day, year] = createFormatter(LOCALES.en, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    timeZone,
  })
    .format(new Date(instant))
    .split('/')
    .map(Number);
  return {year, month, day};
}

/** Formats "Jan 11". `timeZone` defaults to the device's. */
export function formatDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, {month: 'short', day: 'numeric', timeZone});
}

/** Formats "Jan 11, 2027". */
export function formatFullDate(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    timeZone,
  });
}

/** Formats "4:00 AM". */
export function formatTime(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, {hour: 'numeric', minute: '2-digit', timeZone});
}

/** Formats "Monday". */
export function formatWeekday(instant: Instant, timeZone?: string): string {
  return formatInstant(instant, {weekday: 'long', timeZone});
}

/** Formats the age of `instant`, or its date once it is a week old. */
export function formatRelativeTime(instant: Instant, now = Date.now()): string {
  const ageMs = now - new Date(instant).getTime();
  if (ageMs < MINUTE_MS) {
    return i18n.t('time.justNow');
  }
  if (ageMs < HOUR_MS) {
    return i18n.t('time.minutesAgo', {count: Math.floor(ageMs / MINUTE_MS)});
  }
  if (ageMs < DAY_MS) {
    return i18n.t('time.hoursAgo', {count: Math.floor(ageMs / HOUR_MS)});
  }
  if (ageMs < WEEK_MS) {
    return i18n.t('time.daysAgo', {count: Math.floor(ageMs / DAY_MS)});
  }
  return formatDate(instant);
}

/** Formats the time until `deadline` in its largest whole unit: "2 days left". */
export function formatTimeLeft(deadline: Instant, now = Date.now()): string {
  const remainingMs = Math.max(0, new Date(deadline).getTime() - now);
  if (remainingMs >= DAY_MS) {
    return i18n.t('time.daysLeft', {count: Math.floor(remainingMs / DAY_MS)});
  }
  if (remainingMs >= HOUR_MS) {
    return i18n.t('time.hoursLeft', {count: Math.floor(remainingMs / HOUR_MS)});
  }
  return i18n.t('time.minutesLeft', {
    count: Math.ceil(remainingMs / MINUTE_MS),
  });
}
