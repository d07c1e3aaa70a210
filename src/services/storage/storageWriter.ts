import type { KeyValueStorage } from './storedValue';

export const WRITE_RETRY_DELAY_MS = 2_000;

export interface StorageWriter {
  /** Queues `value`, replacing a queued value of the same `key`. */
  queueWrite(key: string, value: object): void;
  isSaved(key: string): boolean;
  /** Resolves once nothing is queued. Rejects if a write fails; that write stays queued. */
  flushWrites(): Promise<void>;
  /** Discards queued and later writes, and resolves once no write is in flight. */
  stopWriting(): Promise<void>;
}

interface StorageWriterOptions {
  storage: KeyValueStorage;
  /** In priority order: a key is written only while every earlier key is saved. */
  keys: string[];
  onFailureChange?: (hasFailure: boolean) => void;
}

/** Returns a writer that keeps one write in flight and retries a failed one. */
export function createStorageWriter({
  storage,
  keys,
  onFailureChange,
}: StorageWriterOptions): StorageWriter {
  const queuedValues = new Map<string, object>();
  let activeFlush: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasFailure = false;
  let isStopped = false;

  function setFailure(value: boolean): void {
    if (hasFailure !== value) {
      hasFailure = value;
      onFailureChange?.(value);
    }
  }

  function findQueuedKey(): string | undefined {
    return keys.find((key) => queuedValues.has(key));
  }

  async function writeQueuedValues(): Promise<void> {
    try {
      for (let key = findQueuedKey(); key; key = findQueuedKey()) {
        const value = queuedValues.get(key);
        await storage.setItem(key, JSON.stringify(value));
        if (queuedValues.get(key) === value) {
          queuedValues.delete(key);
        }
      }
      setFailure(false);
    } catch {
      setFailure(true);
      retryTimer = setTimeout(startFlush, WRITE_RETRY_DELAY_MS);
    }
    activeFlush = null;
  }

  function startFlush(): void {
    if (!activeFlush && queuedValues.size > 0) {
      clearTimeout(retryTimer);
      activeFlush = writeQueuedValues();
    }
  }

  return {
    queueWrite(key, value) {
      if (!isStopped) {
        queuedValues.set(key, value);
        startFlush();
      }
    },
    isSaved: (key) => !queuedValues.has(key),
    async flushWrites() {
      startFlush();
      await activeFlush;
      if (hasFailure) {
        throw new Error(`Writing ${findQueuedKey()} to storage failed`);
      }
    },
    async stopWriting() {
      isStopped = true;
      queuedValues.clear();
      await activeFlush;
      clearTimeout(retryTimer);
    },
  };
}
