import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Span, Txt } from '@/components/ui';
import { piecesOf, plainText } from '@/domain/questions/markup';
import { useTheme } from '@/lib/theme';
import type { Conjugation } from '@/types/content';

function Table({ title, rows }: Conjugation): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      testID="conjugation"
      style={tw`max-w-full grow overflow-hidden rounded-2xl border border-line bg-card`}
    >
      <Txt kind="strong" role="heading" color="good" french style={tw`bg-goodtint px-3 py-2`}>
        {plainText(title)}
      </Txt>
      <View role="list">
        {rows.map((row, i) => (
          <View key={i} role="listitem" style={tw`border-t border-line px-3 py-1`}>
            <Txt kind="reading" french>
              {piecesOf(row).map(({ text, bold }, j) =>
                bold ? (
                  <Span key={j} bold underlined color="good">
                    {text}
                  </Span>
                ) : (
                  text
                ),
              )}
            </Txt>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Side by side where they fit. An ending is underlined as well as coloured. */
export function ConjugationTables({ tables }: { tables: Conjugation[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {tables.map((table, i) => (
        <Table key={i} {...table} />
      ))}
    </View>
  );
}
