import {rawTimeZones} from '@vvo/tzdb';
import type {Option} from '../../../shared/ui';

/** Formats "America/New_York" as "New York". */
function formatCity(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function buildOption(timezone: string): Option<string> {
  const city = formatCity(timezone);
  const zone =
    rawTimeZones.find(({name}) => name === timezone) ??
    rawTimeZones.find(({group}) => group.includes(timezone));
  if (!zone) {
    return {value: timezone, label: city};
  }
  return {
    value: timezone,
    label: `${city} (${zone.alternativeName})`,
    subtitle: `${zone.countryName}: ${zone.mainCities.join(', ')}`,
  };
}

/**
 * Lists `firstTimezones`, then every other zone from west to east. The names
 * come from bundled data because Hermes has no `Intl.supportedValuesOf`.
 */
export function listTimezoneOptions(
  firstTimezones: readonly string[],
): Option<string>[] {
  const names = [...firstTimezones, ...rawTimeZones.map(({name}) => name)];
  return [...new Set(names)].map(buildOption);
}
