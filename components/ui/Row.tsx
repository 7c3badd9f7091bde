import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface RowProps {
  title: string;
  detail?: string;
  picture?: ReactNode;
  /** Stands in for the chevron. */
  trailing?: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

/** A list entry: picture, title, detail. */
export function Row({
  title,
  detail,
  picture,
  trailing,
  onPress,
  disabled,
  testID,
}: RowProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Tap
      testID={testID}
      onPress={onPress}
      disabled={disabled}
      style={tw.style(
        'min-h-14 flex-row items-center gap-3 rounded-2xl border border-line p-3',
        disabled ? 'bg-page' : 'bg-card',
      )}
    >
      {picture}
      <View style={tw`flex-1`}>
        <Txt kind="heading" color={disabled ? 'soft' : 'ink'}>
          {title}
        </Txt>
        {detail ? <Txt color="soft">{detail}</Txt> : null}
      </View>
      {trailing ?? <Icon name={disabled ? 'moon' : 'chevron-forward'} color="soft" size={20} />}
    </Tap>
  );
}
