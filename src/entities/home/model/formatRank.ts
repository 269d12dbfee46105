/** Formats "#3", or a dash for an unranked member. */
export function formatRank(rank: number | undefined): string {
  return rank === undefined ? '–' : `#${rank}`;
}
