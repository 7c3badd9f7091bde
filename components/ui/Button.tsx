import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  main: { box: 'bg-brand', ink: 'onbrand' },
  gold: { box: 'bg-gold', ink: 'night' },
  outlined: { box: 'border-2 border-edge bg-card', ink: 'ink' },
  danger: { box: 'border-2 border-bad bg-card', ink: 'bad' },
  plain: { box: '', ink: 'good' },
  off: { box: 'bg-muted', ink: 'soft' },
} satisfies Record<string, { box: string; ink: ColorName }>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  look?: Exclude<keyof typeof LOOKS, 'off'>;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = 'main',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { box, ink } = LOOKS[disabled ? 'off' : look];
  return (
    <Tap
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        tw.style('min-h-14 flex-row items-center justify-center gap-2 rounded-full px-5 py-2', box),
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Txt kind="heading" color={ink} centered style={tw`shrink`}>
        {label}
      </Txt>
    </Tap>
  );
}

export function RoundButton({
  icon,
  label,
  onPress,
  tinted,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
  tinted?: boolean;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      style={tw.style(
        'h-12 w-12 items-center justify-center rounded-full',
        tinted ? 'bg-infotint' : 'bg-muted',
      )}
    >
      <Icon name={icon} color={tinted ? 'info' : 'ink'} />
    </Tap>
  );
}
