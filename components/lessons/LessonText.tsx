import type { ReactElement } from 'react';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { Marked } from '@/components/ui';
import { useTheme } from '@/lib/theme';

const PUNCTUATION = /[!-/:-@[-`{-~]/g;

const RULES: RenderRules = {
  textgroup: ({ key, children }) => (
    <Marked key={key} kind="reading" style={{ flexShrink: 1 }}>
      {children.map(({ content }) => content).join('')}
    </Marked>
  ),
};

/**
 * Bundled text only: the parser is not meant for text from outside. Markdown lays out the paragraphs.
 * Its own bold fails beside an apostrophe or a hyphen, so the marks are escaped and left to `Marked`.
 */
export function LessonText({ children }: { children: string }): ReactElement {
  const { tw } = useTheme();
  return (
    <Markdown rules={RULES} style={{ paragraph: tw`mb-1 mt-1` }}>
      {children.replace(PUNCTUATION, '\\$&')}
    </Markdown>
  );
}
