import {formatPercent} from '../../../shared/lib';

/** `percentKnown` is absent for a topic without questions, which shows a dash. */
export function formatPercentKnown(percentKnown?: number): string {
  return percentKnown === undefined
    ? formatPercent(0, 0)
    : formatPercent(percentKnown);
}
