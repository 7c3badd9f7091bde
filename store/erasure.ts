import { logError } from '@/lib/log';
import { KEYS, storedKeys } from '@/lib/storage';
import { confirmDevice, findChild, orphansAmong, updateDevice, useFamily, writer } from './family';
import { queueRemoval } from './removalQueue';

/** Removes records, then the histories that they leave without a child. Says whether all are gone. */
async function eraseRecords(keys: string[]): Promise<boolean> {
  for (const key of keys) writer.put(key, null);
  await writer.flush();
  const orphans = orphansAmong(await storedKeys());
  for (const key of orphans) writer.put(key, null);
  await writer.flush();

  const remaining = await storedKeys();
  const erased = [...keys, ...orphans].filter((key) => !remaining.includes(key));
  useFamily.setState(({ leftAside }) => ({
    leftAside: Object.fromEntries(
      Object.entries(leftAside).filter(([key]) => !erased.includes(key)),
    ),
  }));
  return erased.length === keys.length + orphans.length;
}

const erase = (keys: string[]): Promise<boolean> =>
  eraseRecords(keys).catch((error) => {
    logError('saves.erase', error);
    return false;
  });

/**
 * The removal of the child's own record is the deletion: before it nothing is lost, and after it
 * the next launch finishes the job. Says whether the storage took it.
 */
export function deleteChild(id: string): Promise<boolean> {
  const classCode = findChild(id)?.classCode;
  if (classCode) queueRemoval({ classCode, memberId: id });
  updateDevice(({ activeChildId }) => ({
    activeChildId: activeChildId === id ? undefined : activeChildId,
  }));
  useFamily.setState(({ children }) => ({ children: children.filter((child) => child.id !== id) }));
  return erase([KEYS.child + id]);
}

/** A save from a newer version stays, since an update opens it. Says whether the others are gone. */
export async function discardUnreadable(): Promise<boolean> {
  const { leftAside } = useFamily.getState();
  // A damaged device record may be the only stored trace of the code until its successor is written.
  const deviceIsSafe = await confirmDevice();
  const keys = Object.keys(leftAside).filter((key) => leftAside[key] === 'unreadable');
  const discardable = keys.filter((key) => deviceIsSafe || !key.startsWith(KEYS.device));
  return (await erase(discardable)) && discardable.length === keys.length;
}
