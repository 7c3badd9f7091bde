import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Emoji, Icon, Squeeze, Tap, Txt } from '@/components/ui';
import type { TapProps } from '@/components/ui/Tap';
import type { TextKind } from '@/constants/theme';
import { splitPicture } from '@/domain/questions/pictures';
import { useIsBeingSaid } from '@/hooks/useSpeech';
import { useTheme } from '@/lib/theme';
import type { Given } from '@/types/content';

const STATES = {
  idle: { box: 'border-edge bg-card', ink: 'ink' },
  said: { box: 'border-info bg-infotint', ink: 'info' },
  selected: { box: 'border-warm bg-warmtint', ink: 'ink' },
  right: { box: 'border-good bg-goodtint', ink: 'good' },
  wrong: { box: 'border-bad bg-badtint', ink: 'bad' },
} as const;

export type TileState = keyof typeof STATES;

/** Where one tap answers: once it is given, the right tile turns green and a wrong pick red. */
export function pickState(label: string, right: string, given: Given | undefined): TileState {
  if (given === undefined) return 'idle';
  return label === right ? 'right' : label === given ? 'wrong' : 'idle';
}

interface TileProps extends Omit<TapProps, 'children'> {
  /** Words, a picture, or a picture and its words. */
  label: string;
  state?: TileState;
  kind?: TextKind;
  pictureSize?: number;
  /** What the voice calls it. It lights up while that is said. */
  said?: string;
}

/** A word or a choice to tap. Its verdict is a badge on the corner, so that nothing moves when it shows. */
export function Tile({
  label,
  state = 'idle',
  kind = 'tile',
  pictureSize = 30,
  said,
  style,
  ...rest
}: TileProps): ReactElement {
  const { tw } = useTheme();
  const tight = useContext(Squeeze) > 1;
  const isBeingSaid = useIsBeingSaid(said);
  const { box, ink } = STATES[isBeingSaid && state === 'idle' ? 'said' : state];
  const { picture, words } = splitPicture(label);
  return (
    <Tap
      style={[
        tw.style(
          'min-h-12 min-w-12 max-w-full flex-row items-center justify-center rounded-2xl border-2 border-b-4',
          tight ? 'px-2' : 'px-3 py-0.5',
          box,
        ),
        style,
      ]}
      {...rest}
    >
      {picture ? (
        <Emoji meaningful size={pictureSize}>
          {picture}
        </Emoji>
      ) : null}
      {words ? (
        <Txt french kind={kind} color={ink} centered style={tw`shrink`}>
          {picture ? ` ${words}` : words}
        </Txt>
      ) : null}
      {(state === 'right' || state === 'wrong') && (
        <View style={tw`absolute -right-1.5 -top-2 rounded-full bg-card`}>
          <Icon
            name={state === 'right' ? 'checkmark-circle' : 'close-circle'}
            color={ink}
            size={22}
          />
        </View>
      )}
    </Tap>
  );
}
