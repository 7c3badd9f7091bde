import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Emoji, Marked, Txt } from '@/components/ui';
import { useTheme } from '@/lib/theme';

interface MedallionProps {
  picture: string;
  title: string;
  body: string;
  testID?: string;
}

/** Something won, in a gold ring. */
export function Medallion({ picture, title, body, testID }: MedallionProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Card testID={testID} tone="warm" style={tw`flex-row items-center gap-4 py-3`}>
      <View
        style={tw`h-16 w-16 items-center justify-center rounded-full border-4 border-gold bg-white`}
      >
        <Emoji size={32}>{picture}</Emoji>
      </View>
      <View style={tw`flex-1`}>
        <Txt kind="strong" color="warm">
          {title}
        </Txt>
        <Marked kind="heading">{body}</Marked>
      </View>
    </Card>
  );
}
