import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Markdown, {
  AstRenderer,
  MarkdownIt,
  renderRules,
  type RenderRules,
} from 'react-native-markdown-display';
import { Marked } from '@/components/ui';

const PUNCTUATION = /[!-/:-@[-`{-~]/g;
const PARAGRAPH: ViewStyle = { marginVertical: 4 };

const RULES: RenderRules = {
  paragraph: ({ key }, children) => (
    <View key={key} style={PARAGRAPH}>
      {children}
    </View>
  ),
  textgroup: ({ key, children }) => (
    <Marked key={key} kind="reading">
      {children.map(({ content }) => content).join('')}
    </Marked>
  ),
};

// Left to itself, the library builds a parser and all of its styles for each text.
const PARSER = MarkdownIt();
const RENDERER = new AstRenderer({ ...renderRules, ...RULES }, {});

/**
 * Bundled text only: the parser is not meant for text from outside. Markdown lays out the paragraphs.
 * Its own bold fails beside an apostrophe or a hyphen, so the marks are escaped and left to `Marked`.
 */
export function LessonText({ children }: { children: string }): ReactElement {
  return (
    <Markdown markdownit={PARSER} renderer={RENDERER}>
      {children.replace(PUNCTUATION, '\\$&')}
    </Markdown>
  );
}
