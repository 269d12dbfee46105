import {useTranslation} from 'react-i18next';
import {formatTime, formatWeekday} from '../../../shared/lib';
import {Banner, Text} from '../../../shared/ui';
import type {Status} from '../hooks/queries';

const LOW_REMAINING_COUNT = 5;

/** Shows the daily quota once it runs low. */
export function QuotaNotice({status}: {status: Status}) {
  const {t} = useTranslation('assistant');
  const {remainingCount, nextQuestionAt} = status;
  if (nextQuestionAt) {
    return (
      <Banner
        tone="warning"
        icon="clock-outline"
        message={t('chat.limitReached', {
          weekday: formatWeekday(nextQuestionAt),
          time: formatTime(nextQuestionAt),
        })}
      />
    );
  }
  if (remainingCount > LOW_REMAINING_COUNT) {
    return null;
  }
  return (
    <Text variant="captionStrong" color="warning" align="center">
      {t('chat.remaining', {count: remainingCount})}
    </Text>
  );
}
