export {getBackoffDelayMs} from './backoff';
export {
  formatDate,
  formatFullDate,
  formatRelativeTime,
  formatTime,
  formatTimeLeft,
  formatWeekday,
  getCalendarDate,
} from './dates';
export {formatDuration, formatPercent, getFraction} from './numbers';
export {
  countCharacters,
  formatList,
  formatShortName,
  getFirstName,
  getInitials,
  matchesSearch,
} from './text';
export {useIsOnline} from './useIsOnline';
export {useRequiredContext} from './useRequiredContext';
export {useStoredValue} from './useStoredValue';
