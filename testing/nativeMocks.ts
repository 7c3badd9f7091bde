jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    getRandomBytes: crypto.randomBytes,
    digestStringAsync: async (algorithm, text) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ seekTo: async () => {}, play: jest.fn() })),
  setAudioModeAsync: async () => {},
}));
