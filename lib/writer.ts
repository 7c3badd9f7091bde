import AsyncStorage from '@react-native-async-storage/async-storage';

/** Long enough for the frame that shows a verdict to be painted first. */
const DELAY_MS = 40;

export interface Writer {
  /** Queues a record, or its removal if null. Records reach the storage in the order of their last change. */
  put: (key: string, record: object | null) => void;
  /** Writes what is queued. Resolves to false if the storage refused, in which case it stays queued. */
  flush: () => Promise<boolean>;
  /** Stops writing for good. */
  close: () => void;
}

export function createWriter(onResult: (saved: boolean) => void): Writer {
  const queue = new Map<string, object | null>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve(true);
  let closed = false;

  async function write(key: string, record: object | null): Promise<void> {
    await (record
      ? AsyncStorage.setItem(key, JSON.stringify(record))
      : AsyncStorage.removeItem(key));
    if (queue.get(key) === record) queue.delete(key);
  }

  async function drain(): Promise<boolean> {
    try {
      while (queue.size > 0 && !closed) await write(...queue.entries().next().value!);
    } catch {
      onResult(false);
      return false;
    }
    onResult(true);
    return true;
  }

  function flush(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    running = running.then(drain);
    return running;
  }

  return {
    flush,
    put(key, record) {
      queue.delete(key);
      queue.set(key, record);
      timer ??= setTimeout(flush, DELAY_MS);
    },
    close() {
      closed = true;
    },
  };
}
