/**
 * A stand-in for what lies under the app's JavaScript, written from the native modules' source.
 * It outlives the app's process, as a phone does.
 */
import { Platform } from 'react-native';

export const OS = Platform.OS;

const asSold = () => ({
  disk: new Map(),
  diskIsFull: false,
  /** Each entry is `{ value, options }`. */
  keychain: new Map(),
  online: true,
  voices: [],
  /** What came out of the loudspeaker: `{ text, voice }`, or 'stop'. */
  heard: [],
  /** The calls that left the phone, and the server's answer to each `METHOD /path`. */
  calls: [],
  answers: {},
});

const newProcess = () => ({
  appState: 'active',
  appStateListeners: new Set(),
  networkListeners: new Set(),
  speechIsShutDown: false,
  Root: undefined,
  askedToRestart: false,
});

export const device = { ...asSold(), ...newProcess() };
const mockDevice = device;

export const resetDevice = () => Object.assign(device, asSold());
export const resetProcess = () => Object.assign(device, newProcess());

export const networkState = () => ({
  type: device.online ? 'WIFI' : 'NONE',
  isConnected: device.online,
  isInternetReachable: device.online,
});
const mockNetworkState = networkState;

function mockSubscribe(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

process.env.EXPO_PUBLIC_API_URL = 'https://server.test';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: (Root) => void (mockDevice.Root = Root),
  async reloadAppAsync() {
    if (mockDevice.appState !== 'active')
      throw new Error('The current activity is no longer available');
    mockDevice.askedToRestart = true;
  },
}));

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: {
    get currentState() {
      return mockDevice.appState;
    },
    addEventListener: (event, listener) =>
      mockSubscribe(event === 'change' ? mockDevice.appStateListeners : new Set(), listener),
  },
}));

jest.mock('@react-native-async-storage/async-storage', () => ({
  getAllKeys: async () => [...mockDevice.disk.keys()],
  getItem: async (key) => mockDevice.disk.get(key) ?? null,
  removeItem: async (key) => void mockDevice.disk.delete(key),
  async setItem(key, value) {
    if (mockDevice.diskIsFull) throw new Error('database or disk is full');
    mockDevice.disk.set(key, value);
  },
}));

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: async (key) => mockDevice.keychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) =>
    void mockDevice.keychain.set(key, { value, options }),
  deleteItemAsync: async (key) => void mockDevice.keychain.delete(key),
}));

// The two native modules below keep their real JavaScript.
jest.mock('expo-network/build/ExpoNetwork', () => ({
  getNetworkStateAsync: async () => mockNetworkState(),
  addListener: (_event, listener) => mockSubscribe(mockDevice.networkListeners, listener),
}));

jest.mock('expo-speech/build/ExponentSpeech', () => ({
  getVoices: async () => mockDevice.voices,
  stop: async () => void mockDevice.heard.push('stop'),
  async speak(_id, text, { voice }) {
    if (!mockDevice.speechIsShutDown) mockDevice.heard.push({ text, voice });
  },
  addListener: () => ({ remove() {} }),
  listenerCount: () => 0,
  removeAllListeners() {},
}));

jest.mock('expo-font', () => ({
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock('axios', () => ({
  isAxiosError: (error) => 'response' in error,
  create: () => ({
    async request({ method, url, headers }) {
      const call = `${method} ${url.split('?')[0]}`;
      mockDevice.calls.push({ call, authorization: headers?.Authorization });
      if (call in mockDevice.answers) return { status: 200, data: mockDevice.answers[call] };
      throw Object.assign(new Error(call), { response: { status: 404 } });
    },
  }),
}));
