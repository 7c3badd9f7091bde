import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Txt, useAnnouncement } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { buzz } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';

function Wash({ correct, top }: { correct: boolean; top: number }): ReactElement {
  const { tw, colors } = useTheme();
  const t = useWording();
  const tone = correct ? 'good' : 'bad';
  const hue = colors[correct ? 'greenflash' : 'redflash'];
  return (
    <>
      <LinearGradient colors={[`${hue}66`, `${hue}00`]} style={tw`absolute h-1/3 w-full`} />
      <View
        role="alert"
        style={[
          tw.style(
            'ml-18 mr-3 min-h-13 flex-row items-center justify-center gap-2 rounded-2xl border-2 px-3',
            `border-${tone}`,
            `bg-${tone}tint`,
          ),
          { marginTop: top + 6 },
        ]}
      >
        <Icon name={correct ? 'checkmark-circle' : 'close-circle'} color={tone} size={30} />
        <Txt kind="heading" color={tone} maxFontSizeMultiplier={1.3}>
          {t(correct ? 'play.right' : 'play.wrong')}
        </Txt>
      </View>
    </>
  );
}

/** The verdict: a green or red wash with an icon, a word and a vibration. Both are built beforehand, so that a tap only has to unhide one. */
export function Flash({
  correct,
  top,
}: {
  correct: boolean | undefined;
  top: number;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const [shown, hidden] = [
    [StyleSheet.absoluteFill, { pointerEvents: 'none' as const }],
    tw`hidden`,
  ];
  useEffect(() => (correct === undefined ? undefined : buzz(correct)), [correct]);
  useAnnouncement(correct === undefined ? undefined : t(correct ? 'play.right' : 'play.wrong'));
  return (
    <>
      <View testID="flash-right" style={correct === true ? shown : hidden}>
        <Wash correct top={top} />
      </View>
      <View testID="flash-wrong" style={correct === false ? shown : hidden}>
        <Wash correct={false} top={top} />
      </View>
    </>
  );
}
