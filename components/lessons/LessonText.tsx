import type { ReactElement } from 'react';
import Markdown, { type RenderRules } from 'react-native-markdown-display';
import { Span, Txt } from '@/components/ui';
import { piecesOf } from '@/domain/questions/markup';
import { useTheme } from '@/lib/theme';
import type { Marked } from '@/types/content';

const PUNCTUATION = /[!-/:-@[-`{-~]/g;

/** Markdown's own bold fails next to a letter or an apostrophe, so each citation is written as a link. */
function asMarkdown(marked: Marked): string {
  return piecesOf(marked)
    .map(({ text, kind, bold }) => {
      const escaped = text.replace(PUNCTUATION, '\\$&');
      if (bold) return `[${escaped}](bold)`;
      return kind === 'prose' ? escaped : `[${escaped}](cited)`;
    })
    .join('');
}

const RULES: RenderRules = {
  text: ({ content }) => content,
  textgroup: ({ key }, children) => (
    <Txt key={key} kind="reading" french style={{ flexShrink: 1 }}>
      {children}
    </Txt>
  ),
  link: ({ key, attributes, children }) => (
    <Span key={key} bold color={attributes.href === 'bold' ? 'good' : 'info'}>
      {children.map(({ content }) => content).join('')}
    </Span>
  ),
};

/** Paragraphs, with a blank line between them. Bundled text only: the parser is not meant for text from outside. */
export function LessonText({ children }: { children: Marked }): ReactElement {
  const { tw } = useTheme();
  return (
    <Markdown rules={RULES} style={{ paragraph: tw`mb-1 mt-1` }}>
      {asMarkdown(children)}
    </Markdown>
  );
}
