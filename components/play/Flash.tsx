import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Txt, useAnnouncement } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { buzz } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';

/** The verdict: a green or red wash from the top of the screen, with an icon, a word and a vibration. Nothing in it moves. */
export function Flash({ correct, top }: { correct: boolean; top: number }): ReactElement {
  const { tw, colors } = useTheme();
  const verdict = useWording()(correct ? 'play.right' : 'play.wrong');
  const tone = correct ? 'good' : 'bad';
  useEffect(() => buzz(correct), [correct]);
  useAnnouncement(verdict);
  return (
    <View testID={correct ? 'flash-right' : 'flash-wrong'} style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <LinearGradient colors={[`${colors[correct ? 'greenflash' : 'redflash']}66`, `${colors[correct ? 'greenflash' : 'redflash']}00`]} style={tw`absolute h-1/3 w-full`} />
      <View role="alert" style={[tw`ml-18 mr-3 min-h-13 flex-row items-center justify-center gap-2 rounded-2xl border-2 px-3 border-${tone} bg-${tone}tint`, { marginTop: top + 6 }]}>
        <Icon name={correct ? 'checkmark-circle' : 'close-circle'} color={tone} size={30} />
        <Txt kind="heading" color={tone} maxFontSizeMultiplier={1.3}>{verdict}</Txt>
      </View>
    </View>
  );
}
