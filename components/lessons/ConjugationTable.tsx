import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Span, Txt } from '@/components/ui';
import { piecesOf, plainText } from '@/domain/questions/markup';
import { useTheme } from '@/lib/theme';
import type { Conjugation, Marked } from '@/types/content';

const PERSONS = 3;

/** The ending is underlined as well as coloured. */
function Form({ form }: { form: Marked }): ReactElement {
  const { tw } = useTheme();
  return (
    <Txt kind="reading" role="listitem" french style={tw`border-t border-line px-3 py-1`}>
      {piecesOf(form).map(({ text, bold }, i) =>
        bold ? (
          <Span key={i} bold underlined color="info">
            {text}
          </Span>
        ) : (
          text
        ),
      )}
    </Txt>
  );
}

/** The plural stands beside the singular where it fits, and under it where it doesn't. */
export function ConjugationTable({ title, rows }: Conjugation): ReactElement {
  const { tw } = useTheme();
  const columns =
    rows.length === 2 * PERSONS ? [rows.slice(0, PERSONS), rows.slice(PERSONS)] : [rows];
  return (
    <View testID="conjugation" style={tw`overflow-hidden rounded-2xl border border-line bg-card`}>
      <Txt kind="strong" role="heading" color="good" french style={tw`bg-goodtint px-3 py-2`}>
        {plainText(title)}
      </Txt>
      <View style={tw`flex-row flex-wrap`}>
        {columns.map((forms, column) => (
          <View key={column} role="list" style={tw`min-w-2/5 max-w-full grow`}>
            {forms.map((form, i) => (
              <Form key={i} form={form} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
