import {useTranslation} from 'react-i18next';
import {MemberStatusChip} from '../../../entities/cycle';
import type {Schemas} from '../../../shared/api';
import {formatPercent} from '../../../shared/lib';
import {ListRow} from '../../../shared/ui';

interface Props {
  period: string;
  result: Omit<Schemas['HistoryCycle'], 'startsAt' | 'endsAt'>;
}

/** A member's totals, rank and status in one cycle. */
export function ResultRow({period, result}: Props) {
  const {t} = useTranslation('overview');
  const {rank, quizCount, correctCount, answerCount} = result;
  const progress = t('people.progress', {
    count: quizCount,
    accuracy: formatPercent(correctCount, answerCount),
  });
  return (
    <ListRow
      title={period}
      subtitle={rank ? `${progress} · ${t('person.rank', {rank})}` : progress}
      trailing={<MemberStatusChip {...result} />}
    />
  );
}
