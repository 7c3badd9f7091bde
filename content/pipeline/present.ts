import { BLANK, wordAround, wordsOf } from '@/domain/common/text';
import type { Notion, QuestionBody, Replies } from '@/types/content';
import { refuse } from './fault';
import { fillBlank, fragmentOf, targetOf, unmark, type Line, type Option } from './line';
import { nameOf, pictureName } from './pictures';
import type { SourceExercise, Wording } from './source';
import { findRule, render, type Values } from './template';

export interface Context {
  id: string;
  notion: Notion;
  exercise: SourceExercise;
  wording: Wording;
}

export type Shown = Pick<
  QuestionBody,
  'id' | 'prompt' | 'text' | 'picture' | 'hint' | 'target' | 'explanation' | 'solution'
>;

/** What a line's templates may use. `marked` is the sentence that holds the blank. */
export function valuesOf(line: Line, answer: string, marked = line.marked): Values {
  const text = unmark(marked);
  const target = targetOf(line.marked);
  const fragment = fragmentOf(marked);
  const [before, after] = text.split(/\p{L}*___\p{L}*/u).map(wordsOf);
  const named = {
    ...Object.fromEntries(line.fields.map((field, i) => [i + 1, field || undefined])),
    answer: nameOf(answer),
    word: wordAround(text, nameOf(answer)),
    before: after && before.at(-1),
    after: after?.[0],
    sentence: fillBlank(fragment, answer) || undefined,
    hint: line.hint,
    target: target && unmark(line.marked).slice(...target),
    picture: pictureName(line.picture),
  };
  return { named, fragment };
}

export const withValues = (values: Values, more: Values['named']): Values => ({
  ...values,
  named: { ...values.named, ...more },
});

/** The parts that every type but `sort` shares. */
export function present(
  line: Line,
  answer: string,
  values: Values,
  { id, wording }: Context,
): Shown {
  const target = targetOf(line.marked);
  const prompt = wording.prompt ?? refuse('the exercise has no "prompt:"');
  const why =
    findRule(wording.why, nameOf(answer)) ?? refuse(`no "why:" fits the answer "${answer}"`);
  if (target && !prompt.includes('{target}'))
    refuse('the prompt must name the *target* with {target}');
  return {
    id,
    prompt: render(prompt, values),
    text: unmark(line.marked),
    picture: line.picture,
    hint: line.hint,
    target,
    explanation: render(why.template, values),
    solution: line.marked.includes(BLANK) ? fillBlank(line.marked, answer) : answer,
  };
}

/** The right answer, then the wrong ones. */
export function optionsOf({ options }: Line, fewest: number, most: number): Option[] {
  if (options.length < fewest || options.length > most)
    refuse(`expected [right|wrong…] with ${fewest} to ${most} entries`);
  if (new Set(options.map((option) => option.text)).size < options.length)
    refuse('a choice is listed twice');
  if (options[0].note ?? options[0].reason) refuse('the right answer takes no note');
  return options;
}

/** What to say to each wrong option. A note goes into a template that has {note}, and otherwise stands alone. */
export function repliesTo(
  wrong: Option[],
  values: Values,
  wording: Wording,
  shownAs = (text: string): string => text,
): Replies {
  const remarks: Record<string, string> = {};
  const ownReasons: Record<string, string> = {};

  for (const { text, note, reason } of wrong) {
    const given = nameOf(text);
    const templateIn = (rules: Wording['if']): string | undefined =>
      findRule(
        rules.filter((rule) => rule.template.includes('{note}') === (note !== undefined)),
        given,
      )?.template;
    const whole = reason ?? templateIn(wording.instead);
    const template = whole ?? templateIn(wording.if) ?? note;
    if (template)
      (whole ? ownReasons : remarks)[shownAs(text)] = render(
        template,
        withValues(values, { given, note }),
      );
  }
  return { remarks, ownReasons: Object.keys(ownReasons).length ? ownReasons : undefined };
}
