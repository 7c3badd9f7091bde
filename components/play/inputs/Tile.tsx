import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Txt } from '@/components/ui';
import type { TapProps } from '@/components/ui/Tap';
import type { TextKind } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import type { Given } from '@/types/content';

const STATES = {
  idle: { box: 'border-edge bg-card', ink: 'ink' },
  selected: { box: 'border-warm bg-warmtint', ink: 'ink' },
  right: { box: 'border-good bg-goodtint', ink: 'good' },
  wrong: { box: 'border-bad bg-badtint', ink: 'bad' },
} as const;

export type TileState = keyof typeof STATES;

/** Where one tap answers: once it is given, the key turns green and a wrong pick red. */
export function pickState(label: string, key: string, given: Given | undefined): TileState {
  if (given === undefined) return 'idle';
  return label === key ? 'right' : label === given ? 'wrong' : 'idle';
}

interface TileProps extends Omit<TapProps, 'children'> {
  label: string;
  state?: TileState;
  kind?: TextKind;
}

/** A word or a choice to tap. Its verdict is a badge on the corner, so that nothing moves when it shows. */
export function Tile({
  label,
  state = 'idle',
  kind = 'tile',
  style,
  ...rest
}: TileProps): ReactElement {
  const { tw } = useTheme();
  const { box, ink } = STATES[state];
  return (
    <Tap
      style={[
        tw.style(
          'min-h-12 min-w-12 max-w-full items-center justify-center rounded-2xl border-2 px-3 py-1',
          box,
        ),
        style,
      ]}
      {...rest}
    >
      <Txt french kind={kind} color={ink} centered>
        {label}
      </Txt>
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
