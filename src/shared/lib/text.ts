import {i18n} from '../i18n';

/** Counts Unicode code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Reports whether `text` contains `search`, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  return foldText(text).includes(foldText(search.trim()));
}

function splitName(name: string): {first: string; lastInitial: string} {
  const [first, ...rest] = name.trim().split(/\s+/);
  const [lastInitial = ''] = rest.at(-1) ?? '';
  return {first, lastInitial: lastInitial.toUpperCase()};
}

export function getFirstName(name: string): string {
  return splitName(name).first;
}

/** Formats "Ana Ruiz" as "Ana R.". */
export function formatShortName(name: string): string {
  const {first, lastInitial} = splitName(name);
  return lastInitial ? `${first} ${lastInitial}.` : first;
}

export function getInitials(name: string): string {
  const {first, lastInitial} = splitName(name);
  const [firstInitial = ''] = first;
  return firstInitial.toUpperCase() + lastInitial;
}

/** Formats "A, B and C", or "A, B and 4 more" beyond `maxCount` items. */
export function formatList(items: readonly string[], maxCount = 3): string {
  if (items.length <= 1) {
    return items.join('');
  }
  if (items.length <= maxCount) {
    return i18n.t('list.pair', {
      first: items.slice(0, -1).join(', '),
      last: items.at(-1),
    });
  }
  const shownItems = items.slice(0, maxCount - 1);
  return i18n.t('list.overflow', {
    first: shownItems.join(', '),
    count: items.length - shownItems.length,
  });
}
