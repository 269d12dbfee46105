import {useEffect, useState} from 'react';
import {formatTimeLeft} from '../../../shared/lib';
import {Chip} from '../../../shared/ui';

const UPDATE_INTERVAL_MS = 60_000;

export function TimeLeftChip({endsAt}: {endsAt: string}) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Chip
      tone="primary"
      icon="clock-outline"
      label={formatTimeLeft(endsAt, now)}
    />
  );
}
