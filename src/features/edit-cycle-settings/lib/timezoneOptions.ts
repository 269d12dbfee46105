import {getCountryCode, rawTimeZones} from '@vvo/tzdb';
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
 * Lists `firstTimezones`, then the other zones of their countries, then the rest.
 * The names are bundled because Hermes has no `Intl.supportedValuesOf`.
 */
export function listTimezoneOptions(
  firstTimezones: readonly string[],
): Option<string>[] {
  const countryCodes = firstTimezones.map(getCountryCode);
  const nearbyZones = rawTimeZones.filter(({countryCode}) =>
    countryCodes.includes(countryCode),
  );
  const names = [
    ...firstTimezones,
    ...[...nearbyZones, ...rawTimeZones].map(({name}) => name),
  ];
  return [...new Set(names)].map(buildOption);
}
