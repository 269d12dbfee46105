import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {
  formatDuration,
  formatPercent,
  formatShortName,
} from '../../../shared/lib';

/** Returns the texts that a podium step, a row and a past winner share. */
export function useEntryText() {
  const {t} = useTranslation(['leaderboard', 'common']);

  return (entry: Schemas['LeaderboardEntry']) => {
    const formatName = (formatMemberName: (name: string) => string) => {
      if (entry.isFormer) {
        return t('common:formerMember');
      }
      return entry.isCaller ? t('you') : formatMemberName(entry.displayName);
    };
    const name = formatName(String);
    const accuracy = formatPercent(entry.correctCount, entry.answerCount);
    const duration = formatDuration(entry.durationMs);
    return {
      name,
      shortName: formatName(formatShortName),
      accuracy,
      duration,
      score: t('score', {accuracy, duration}),
      label: t('rankedEntry', {rank: entry.rank, name, accuracy, duration}),
    };
  };
}
