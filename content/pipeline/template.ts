import { BLANK } from '@/domain/common/text';
import { refuse } from './fault';
import { fillBlank, unmark } from './line';
import type { Rule } from './source';
import { typeset } from './typography';

export interface Values {
  named: Record<string, string | undefined>;
  /** The sentence or its marked fragment, with the blank in which `{with …}` tries another word. */
  fragment?: string;
}

/** How much of the fragment each placeholder keeps around the word that it tries. */
const TRIALS: Record<string, RegExp | undefined> = {
  with: /.*___.*/,
  upto: /.*___\p{L}*/u,
  from: /\p{L}*___\p{L}*(?:[ -][\p{L}\p{N}’-]+)?/u,
};

const patterns = new Map<string, RegExp>();

function patternFor(answer: string): RegExp {
  if (!patterns.has(answer)) {
    const escaped = typeset(answer).replace(/[.+?^${}()|[\]\\]/g, '\\$&');
    patterns.set(answer, new RegExp(`^${escaped.replace(/\*/g, '.*')}$`, 'iu'));
  }
  return patterns.get(answer)!;
}

/** The first rule that fits, in the order written. A tile's end punctuation is no part of its word. */
export const findRule = (rules: Rule[], text: string): Rule | undefined =>
  rules.find((rule) =>
    rule.answers.some((answer) =>
      patternFor(answer).test(text.replace(/(?<=\p{L})\s?[.,?!]$/u, '')),
    ),
  );

function valueOf(name: string, { named, fragment = '' }: Values): string {
  const [verb, ...words] = name.split(' ');
  const kept = TRIALS[verb];
  if (!kept) return named[name] ?? refuse(`{${name}} has no value in this question`);
  if (!fragment.includes(BLANK)) refuse(`{${verb} …} needs a blank in the sentence`);
  return fillBlank(unmark(fragment).match(kept)![0], words.join(' '));
}

/** Fills the placeholders, innermost first. */
export function render(template: string, values: Values): string {
  let text = template;
  for (let depth = 0; depth < 4; depth++)
    text = text.replace(/\{([^{}]+)\}/g, (_, name: string) => valueOf(name.trim(), values));
  if (/[{}]/.test(text)) refuse(`a brace is not closed in "${text}"`);
  return typeset(text);
}
