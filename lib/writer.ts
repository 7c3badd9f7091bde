import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from './log';

/** Long enough for the frame that shows a verdict to be painted first. */
const DELAY_MS = 40;

export interface Writer {
  /** Queues a record, or its removal if null. Records are tried in the order of their last change. */
  put: (key: string, record: object | null) => void;
  /** Tries all that is queued. Resolves to false if the storage refused some, which stays queued. */
  flush: () => Promise<boolean>;
  /** Flushes, and says whether this record is now in the storage as it was last put. */
  confirm: (key: string) => Promise<boolean>;
  /** Stops writing for good. */
  close: () => void;
}

export function createWriter(onResult: (saved: boolean) => void): Writer {
  const queue = new Map<string, object | null>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let running = Promise.resolve(true);
  let closed = false;

  async function write(key: string): Promise<boolean> {
    const record = queue.get(key);
    if (closed) return false;
    try {
      if (record) await AsyncStorage.setItem(key, JSON.stringify(record));
      else await AsyncStorage.removeItem(key);
    } catch (error) {
      logError('saves.write', error);
      return false;
    }
    if (queue.get(key) === record) queue.delete(key);
    return true;
  }

  /** A refused record holds up no other, and is tried again after any that may have made room. */
  async function drain(): Promise<boolean> {
    let progressed = true;
    while (queue.size > 0 && progressed) {
      progressed = false;
      for (const key of [...queue.keys()]) {
        if (await write(key)) progressed = true;
      }
    }
    onResult(queue.size === 0);
    return queue.size === 0;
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
    async confirm(key) {
      await flush();
      return !queue.has(key);
    },
    close() {
      closed = true;
    },
  };
}
