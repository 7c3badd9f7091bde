/** A stand-in for the phone, for tests of the stores. Import it before them. */
import { madeUpBank } from './fixtures';

export const phone = {
  disk: new Map(),
  /** Called before each write; it may throw. */
  beforeWrite: (_key) => {},
  online: true,
  inForeground: true,
  utcOffsetHours: 1,
  listeners: new Set(),
  bank: madeUpBank({ subjects: ['spelling', 'vocabulary'], size: 2 }),
  ads: {
    prepare: async () => {},
    showInterstitial: async (_slot) => {},
    report: async (_id) => {},
  },
};
const mockPhone = phone;

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => [...mockPhone.disk.keys()],
  getItem: async (key) => mockPhone.disk.get(key) ?? null,
  setItem: async (key, value) => void (mockPhone.beforeWrite(key), mockPhone.disk.set(key, value)),
  removeItem: async (key) => void (mockPhone.beforeWrite(key), mockPhone.disk.delete(key)),
}));
jest.mock('@/lib/feedback', () => ({ prepareSounds() {}, signalVerdict() {} }));
jest.mock('@/lib/speech', () => ({ findFrenchVoice: async () => undefined }));
jest.mock('@/lib/network', () => ({ isOnline: async () => mockPhone.online }));
jest.mock('@/lib/banks', () => ({ readBank: async () => mockPhone.bank }));
jest.mock('@/services/ads', () => ({
  get ads() {
    return mockPhone.ads;
  },
}));
jest.mock('@/lib/foreground', () => ({
  isInForeground: () => mockPhone.inForeground,
  onForegroundChange: (listener) => (
    mockPhone.listeners.add(listener),
    () => mockPhone.listeners.delete(listener)
  ),
}));
jest.mock('@/lib/clock', () => ({
  tick: () => performance.now(),
  currentMoment: () => ({
    now: Date.now(),
    date: new Date(Date.now() + mockPhone.utcOffsetHours * 3_600_000).toISOString().slice(0, 10),
  }),
}));

export function setForeground(inForeground) {
  phone.inForeground = inForeground;
  for (const listener of [...phone.listeners]) listener(inForeground);
}

/** Lets every promise that can settle do so. */
export async function settle() {
  for (let turn = 0; turn < 12; turn++) await null;
}

export async function wait(ms) {
  await settle();
  jest.advanceTimersByTime(ms);
  await settle();
}
