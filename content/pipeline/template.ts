import { refuse } from './fault';
import type { Rule } from './source';
import { typeset } from './typography';

export interface Values {
  named: Record<string, string | undefined>;
  /** The sentence with another word in its blank, for `{with …}`. */
  swap?: (word: string) => string;
}

const escape = (text: string): string => text.replace(/[.+?^${}()|[\]\\]/g, '\\$&');

function matches(key: string, text: string): boolean {
  return new RegExp(`^${escape(typeset(key)).replace(/\*/g, '.*')}$`, 'iu').test(text);
}

/** The first rule that fits, in the order written. */
export const findRule = (rules: Rule[], text: string): Rule | undefined =>
  rules.find((rule) => rule.keys.some((key) => matches(key, text)));

function valueOf(name: string, { named, swap }: Values): string {
  if (!name.startsWith('with '))
    return named[name] ?? refuse(`{${name}} has no value in this question`);
  return swap ? swap(name.slice('with '.length)) : refuse('{with …} needs a blank in the sentence');
}

/** Fills the placeholders, innermost first. */
export function render(template: string, values: Values): string {
  let text = template;
  for (let depth = 0; depth < 4; depth++)
    text = text.replace(/\{([^{}]+)\}/g, (_, name: string) => valueOf(name.trim(), values));
  if (/[{}]/.test(text)) refuse(`a brace is not closed in "${text}"`);
  return typeset(text);
}
