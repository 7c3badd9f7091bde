import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Notice } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useVoice } from '@/store/voice';

const SYSTEM = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

/** Tells the parent of a device with no French voice how to install one. */
export function VoiceNotice(): ReactElement | null {
  const t = useWording();
  if (useVoice()) return null;
  return <Notice>{`${t('play.voiceMissing')} ${t(`play.voiceSteps.${SYSTEM}`)}`}</Notice>;
}
