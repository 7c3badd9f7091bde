import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Marked, Txt } from '@/components/ui';
import { inTurn, spoken } from '@/domain/questions/spoken';
import { useTheme } from '@/lib/theme';
import type { Notion } from '@/types/content';

type Worked = Notion['worked'];

export const spokenExample = ({ example, steps }: Worked): string =>
  inTurn([example, ...steps].map(spoken));

/** One sentence or word, then the numbered steps that solve it. */
export function WorkedExample({ worked: { example, steps } }: { worked: Worked }): ReactElement {
  const { tw } = useTheme();
  return (
    <Card tone="info" testID="worked-example" style={tw`gap-3`}>
      <View style={tw`rounded-xl bg-card px-3 py-4`}>
        <Marked kind="question" centered>
          {example}
        </Marked>
      </View>
      {steps.map((step, i) => (
        <View key={step} style={tw`flex-row items-center gap-3`}>
          <View aria-hidden style={tw`h-7 w-7 items-center justify-center rounded-full bg-blue`}>
            <Txt kind="strong" color="white" allowFontScaling={false}>
              {i + 1}
            </Txt>
          </View>
          <Marked kind="reading" style={tw`flex-1`}>
            {step}
          </Marked>
        </View>
      ))}
    </Card>
  );
}
