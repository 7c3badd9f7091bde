import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

/** Each tone is a pale ground with dark text of the same hue. */
export type Tone = 'good' | 'bad' | 'warm' | 'info';

export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw.style('gap-2 rounded-2xl p-4', tone ? `bg-${tone}tint` : 'border border-line bg-card'),
        style,
      ]}
      {...rest}
    />
  );
}

export function Pill({
  tone,
  icon,
  label,
  spoken,
  testID,
}: {
  tone: Tone;
  icon?: IconName;
  label: string;
  spoken?: string;
  testID?: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      testID={testID}
      {...(spoken && { accessible: true, role: 'img', 'aria-label': spoken })}
      style={tw.style(
        'max-w-full flex-row items-center gap-1 rounded-full px-3 py-1',
        `bg-${tone}tint`,
      )}
    >
      {icon && <Icon name={icon} color={tone} size={18} />}
      <Txt kind="strong" color={tone} style={tw`shrink`}>
        {label}
      </Txt>
    </View>
  );
}

/** A sentence that must not be missed. */
export function Notice({
  tone = 'info',
  children,
}: {
  tone?: Tone;
  children: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <Card tone={tone} role={tone === 'bad' ? 'alert' : undefined} style={tw`flex-row py-3`}>
      <Icon
        name={tone === 'good' ? 'checkmark-circle' : 'information-circle'}
        color={tone}
        size={22}
      />
      <Txt color={tone} style={tw`flex-1`}>
        {children}
      </Txt>
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`mt-2 gap-3`}>
      <Txt kind="heading" role="heading">
        {title}
      </Txt>
      {children}
    </View>
  );
}
