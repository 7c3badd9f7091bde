import { seededRandom, shuffled } from '@/domain/common/random';
import { describeSlip } from '@/domain/questions/slips';
import { BLANK, wordAround, wordsOf } from '@/domain/common/text';
import type { Notion, QuestionBody } from '@/types/content';
import { refuse } from './fault';
import {
  fillBlank,
  fragmentOf,
  readQuestionLine,
  targetOf,
  unmark,
  type Line,
  type Option,
} from './line';
import type { SourceExercise, Wording } from './source';
import { acceptedSpellings } from './spellings';
import { findRule, render, type Values } from './template';
import { typeset } from './typography';

export interface Context {
  id: string;
  notion: Notion;
  exercise: SourceExercise;
  wording: Wording;
}

/** The parts that every type but `sort` shares, and the values that its templates may use. */
function present(line: Line, answer: string, { id, wording }: Context, more: Values['named'] = {}) {
  const hasBlank = line.marked.includes(BLANK);
  const text = unmark(line.marked);
  const target = targetOf(line.marked);
  const swap = (word: string): string => fillBlank(fragmentOf(line.marked), word);
  const values: Values = {
    named: {
      ...Object.fromEntries(line.fields.map((field, i) => [i + 1, field || undefined])),
      answer,
      hint: line.hint,
      sentence: swap(answer) || undefined,
      target: target && text.slice(...target),
      word: wordAround(text, answer),
      ...more,
    },
    swap: hasBlank ? swap : undefined,
  };
  const prompt = wording.prompt ?? refuse('the exercise has no "prompt:"');
  if (target && !prompt.includes('{target}'))
    refuse('the prompt must name the *target* with {target}');
  const why = findRule(wording.why, answer) ?? refuse(`no "why:" fits the answer "${answer}"`);
  const solution = hasBlank ? fillBlank(line.marked, answer) : answer;
  const { picture, hint } = line;
  return {
    values,
    shown: {
      id,
      prompt: render(prompt, values),
      text,
      picture,
      hint,
      target,
      explanation: render(why.template, values),
      solution,
    },
  };
}

/** A choice's own note goes into an "if" template that has {note}, and otherwise stands alone. */
function remarkOn(
  { text, note }: Option,
  values: Values,
  { wording }: Context,
): string | undefined {
  const rules = wording.if.filter(
    (rule) => rule.template.includes('{note}') === (note !== undefined),
  );
  const template = findRule(rules, text)?.template ?? note;
  return template && render(template, { ...values, named: { ...values.named, given: text, note } });
}

function remarksOn(
  wrong: Option[],
  remark: (option: Option) => string | null | undefined,
): Record<string, string> {
  return Object.fromEntries(
    wrong.flatMap((option) => {
      const text = remark(option);
      return text ? [[option.text, text]] : [];
    }),
  );
}

function optionsOf(line: Line, fewest: number, most: number): Option[] {
  if (line.options.length < fewest || line.options.length > most)
    refuse(`expected [right|wrong…] with ${fewest} to ${most} entries`);
  if (new Set(line.options.map((option) => option.text)).size < line.options.length)
    refuse('a choice is listed twice');
  if (line.options[0].note) refuse('the right answer takes no note');
  if (line.detached !== undefined && !/^\[.*\]$/.test(line.detached))
    refuse('only the square brackets may follow "->"');
  return line.options;
}

export function readChoice(body: string, context: Context): QuestionBody {
  const line = readQuestionLine(body);
  const [{ text: answer }, ...wrong] = optionsOf(line, 2, context.notion.grade === 'CP' ? 3 : 4);
  const { values, shown } = present(line, answer, context);
  const comparesSpellings =
    wrong.length > 1 && ['spelling', 'conjugation', 'agreement'].includes(context.notion.subject);
  const remarks = remarksOn(
    wrong,
    (option) =>
      remarkOn(option, values, context) ??
      (comparesSpellings
        ? describeSlip(wordAround(shown.text, option.text), wordAround(shown.text, answer))
        : null),
  );
  const texts = line.options.map((option) => option.text);
  const choices = texts.every((text) => /^\d$/.test(text))
    ? texts.sort()
    : shuffled(texts, seededRandom(context.id));
  return { ...shown, type: 'mcq', choices, answer, remarks };
}

export function readTyped(body: string, context: Context): QuestionBody {
  const line = readQuestionLine(body);
  const [right, ...wrong] = optionsOf(line, 1, 5);
  const listed = right.text.split('/').map((spelling) => spelling.trim());
  const { values, shown } = present(line, listed[0], context);
  const remarks = remarksOn(wrong, (option) => remarkOn(option, values, context));
  const answer = [...new Set(listed.flatMap(acceptedSpellings))];
  return {
    ...shown,
    type: 'type',
    answer,
    remarks,
    exactCase: context.exercise.exactCase || undefined,
  };
}

export function readHunt(body: string, context: Context): QuestionBody {
  const line = readQuestionLine(body);
  const [right, wrong] = optionsOf(line, 2, 2);
  if (!line.marked.includes(BLANK) || line.marked.includes('*'))
    refuse('expected a sentence with [right|wrong] in it, and no *target*');
  const { shown } = present(line, right.text, context, { given: wrong.text });
  const text = fillBlank(line.marked, wrong.text);
  const [choices, mended] = [wordsOf(text), wordsOf(shown.solution)];
  const at = choices.findIndex((word, i) => word !== mended[i]);
  const repair = mended.slice(at, at + 1 + mended.length - choices.length).join(' ');
  const restIsKept =
    choices.slice(at + 1).join() === mended.slice(at + repair.split(' ').length).join();
  if (at < 0 || !repair || !restIsKept)
    refuse('the mistake must be exactly one word that a child can tap');
  const answer = choices[at];
  if (choices.filter((word) => word.toLowerCase() === answer.toLowerCase()).length > 1)
    refuse(`"${answer}" occurs twice in the sentence`);
  return { ...shown, text, type: 'findError', choices, answer, repair };
}

function readTiles(order: string): string[] {
  const separator = ['+', '/'].find((sign) => order.includes(sign)) ?? ' ';
  return typeset(order)
    .split(separator)
    .map((tile) => tile.trim());
}

export function readOrder(body: string, context: Context): QuestionBody {
  const read = readQuestionLine(body);
  if (read.options.length) refuse('an order question has no square brackets');
  const line = read.detached === undefined ? { ...read, marked: '' } : read;
  const written = read.detached ?? read.marked;
  const [answer, ...otherOrders] = written.split('=').map(readTiles);
  if (
    answer.length < 2 ||
    answer.length > 8 ||
    answer.some((tile) => !/\p{L}/u.test(tile) || /[*<>]/.test(tile))
  )
    refuse('expected 2 to 8 tiles, each with letters and no mark');
  if (otherOrders.some((order) => [...order].sort().join() !== [...answer].sort().join()))
    refuse('each order after "=" must use exactly the same tiles');
  const separator = written.includes('+') ? '' : ' ';
  const solution = answer.join(separator);
  const tiles = Object.fromEntries(
    answer.map((tile, i) => [`tile${i + 1}`, tile.replace(/(?:\u00a0[?!]|[.,])$/, '')]),
  );
  const { shown } = present(line, solution, context, {
    ...tiles,
    last: tiles[`tile${answer.length}`],
    sentence: fragmentOf(solution),
  });

  const solved = [answer, ...otherOrders].map((order) => order.join());
  const random = seededRandom(context.id);
  const choices = Array.from({ length: 40 }, () => shuffled(answer, random)).find(
    (order) => !solved.includes(order.join()),
  );
  return {
    ...shown,
    type: 'order',
    choices: choices ?? refuse('every order of these tiles is right'),
    answer,
    otherOrders,
    separator,
  };
}
