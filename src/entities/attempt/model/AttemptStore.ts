import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../../../shared/services';
import {
  isFinished,
  isLateOrRefused,
  isQueued,
  type Delivery,
  type LocalAttempt,
} from './localAttempt';

/** Delivered attempts are kept so that Results and a stale Home can show them. */
const MAX_DELIVERED_COUNT = 10;

function isExpendable(attempt: LocalAttempt): boolean {
  return isFinished(attempt) && !isQueued(attempt) && !isLateOrRefused(attempt);
}

function pruneDelivered(attempts: LocalAttempt[]): LocalAttempt[] {
  const excess = attempts.filter(isExpendable).slice(0, -MAX_DELIVERED_COUNT);
  return attempts.filter(attempt => !excess.includes(attempt));
}

/** An attempt left unfinished in an earlier cycle can no longer be resumed. */
function isAbandoned(attempt: LocalAttempt, latest: LocalAttempt): boolean {
  return (
    !isFinished(attempt) &&
    attempt.teamId === latest.teamId &&
    attempt.cycleId !== latest.cycleId
  );
}

/**
 * One user's attempts, in the order of their last answer, under one storage key.
 * Saving the last answer therefore queues the attempt in the same write.
 */
export class AttemptStore {
  private readonly writeMutex = new Mutex();
  private readonly listeners = new Set<() => void>();
  private attempts: LocalAttempt[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly storageKey: string,
  ) {}

  getAttempts = () => this.attempts;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  async restore(): Promise<void> {
    const stored = await this.storage.getItem(this.storageKey);
    this.publish(stored === null ? [] : JSON.parse(stored));
  }

  saveAttempt(latest: LocalAttempt): Promise<void> {
    return this.update(attempts => [
      ...attempts.filter(
        attempt =>
          attempt.clientId !== latest.clientId && !isAbandoned(attempt, latest),
      ),
      latest,
    ]);
  }

  saveDelivery(clientId: string, delivery: Delivery): Promise<void> {
    return this.update(attempts =>
      attempts.map(attempt =>
        attempt.clientId === clientId ? {...attempt, delivery} : attempt,
      ),
    );
  }

  removeAttempt(clientId: string): Promise<void> {
    return this.update(attempts =>
      attempts.filter(attempt => attempt.clientId !== clientId),
    );
  }

  /** When the write fails, the change still holds in memory and the promise rejects. */
  private update(change: (attempts: LocalAttempt[]) => LocalAttempt[]) {
    return this.writeMutex.runExclusive(async () => {
      const attempts = pruneDelivered(change(this.attempts));
      const durable = attempts.filter(attempt => attempt.mode !== 'preview');
      try {
        await this.storage.setItem(this.storageKey, JSON.stringify(durable));
      } finally {
        this.publish(attempts);
      }
    });
  }

  private publish(attempts: LocalAttempt[]) {
    this.attempts = attempts;
    this.listeners.forEach(listener => listener());
  }
}
