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
  onPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

/** A list entry: picture, title, detail. */
export function Row({ title, detail, picture, trailing, onPress, disabled, testID }: RowProps): ReactElement {
  const { tw } = useTheme();
  const style = tw`min-h-14 flex-row items-center gap-3 rounded-2xl border border-line p-3 ${disabled ? 'bg-page' : 'bg-card'}`;
  const content = (
    <>
      {picture}
      <View style={tw`flex-1`}>
        <Txt kind="heading" color={disabled ? 'soft' : 'ink'}>{title}</Txt>
        {detail ? <Txt color="soft">{detail}</Txt> : null}
      </View>
      {trailing ?? (onPress && <Icon name={disabled ? 'moon' : 'chevron-forward'} color="soft" size={20} />)}
    </>
  );
  return onPress ? <Tap testID={testID} onPress={onPress} disabled={disabled} style={style}>{content}</Tap> : <View testID={testID} style={style}>{content}</View>;
}
