import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytes } from 'expo-crypto';
import { foldSecret, RECOVERY_KEY_LENGTH, spellRecoveryKey } from '@/domain/family/gate';

export const hashSecret = (salt: string, secret: string): Promise<string> =>
  digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${foldSecret(secret)}`);

export const newRecoveryKey = (): string => spellRecoveryKey(getRandomBytes(RECOVERY_KEY_LENGTH));
