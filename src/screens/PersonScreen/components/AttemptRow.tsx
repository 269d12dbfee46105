import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../../shared/api';
import {formatDate, formatDuration} from '../../../shared/lib';
import {Column, ListRow, Text} from '../../../shared/ui';

interface Props {
  attempt: Schemas['HistoryAttempt'];
  timezone: string;
}

export function AttemptRow({attempt, timezone}: Props) {
  const {t} = useTranslation('overview');
  return (
    <ListRow
      title={attempt.quizTitle ?? t('person.reviewDeck')}
      subtitle={`${formatDate(attempt.finishedAt, timezone)} · ${t(
        `person.kinds.${attempt.kind}`,
      )}`}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="bodyStrong">{`${attempt.correctCount}/${attempt.answerCount}`}</Text>
          <Text variant="small" color="textSecondary">
            {formatDuration(attempt.durationMs)}
          </Text>
        </Column>
      }
    />
  );
}
