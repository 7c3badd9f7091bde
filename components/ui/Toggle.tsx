import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { useTheme } from '@/lib/theme';
import { spokenLabel } from './spokenLabel';
import { Txt } from './Txt';

/** A switch, which a tap on its words also turns. A keyboard and a screen reader meet the switch alone. */
export function Toggle({
  label,
  detail,
  value,
  onChange,
}: {
  label: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`min-h-12 flex-row items-center gap-3`}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={tw`min-h-12 flex-1 justify-center`}
      >
        <Txt kind="strong">{label}</Txt>
        <Txt kind="small" color="soft">
          {detail}
        </Txt>
      </Pressable>
      <Switch
        {...spokenLabel(label)}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.edge }}
      />
    </View>
  );
}
