import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Emoji, Squeeze, Tap, Txt } from '@/components/ui';
import { BINS } from '@/constants/modes';
import { spokenBin } from '@/domain/questions/reading';
import { useIsBeingSaid } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { WordClass } from '@/types/content';

interface BinProps {
  bin: WordClass;
  /** It asks a plain question, with the term in small print. */
  plain: boolean;
  /** A card is in hand. */
  inviting: boolean;
  /** It holds the card in hand, which must pass over the other bins. */
  raised: boolean;
  onPress: () => void;
  ref: Ref<View>;
  children: ReactNode;
}

export function Bin({
  bin,
  plain,
  inviting,
  raised,
  onPress,
  ref,
  children,
}: BinProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const tight = useContext(Squeeze) > 1;
  const { picture, question, model, tone } = BINS[bin];
  const isBeingSaid = useIsBeingSaid(spokenBin(bin));
  return (
    <View
      ref={ref}
      collapsable={false}
      style={tw.style(
        'grow flex-row flex-wrap content-center items-center gap-x-2 gap-y-1 rounded-2xl border-2 px-2',
        `bg-${tone}tint border-${tone}`,
        isBeingSaid && '-m-0.5 border-4',
        !tight && 'py-1',
        inviting && 'border-dashed',
        raised ? 'z-10' : 'z-0',
      )}
    >
      <Tap
        testID={`bin-${bin}`}
        aria-label={t('play.bin', { name: bin })}
        accessibilityHint={t('play.sortHelp')}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
      <View
        aria-hidden
        style={[tw`min-h-12 max-w-full flex-row items-center gap-2`, { pointerEvents: 'none' }]}
      >
        <Emoji size={plain ? 32 : 24}>{picture}</Emoji>
        <View style={tw`shrink`}>
          <Txt french kind={plain ? 'strong' : 'heading'} color={tone}>
            {plain ? question : bin}
          </Txt>
          {plain && <Txt french kind="small" color={tone}>{`${model} · ${bin}`}</Txt>}
        </View>
      </View>
      {children}
    </View>
  );
}
