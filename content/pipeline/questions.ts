import { seededRandom, shuffled } from '@/domain/common/random';
import { BLANK, wordAround, wordsOf } from '@/domain/common/text';
import { foreseenMistakes } from '@/domain/questions/marking';
import { areNumbers } from '@/domain/questions/reshuffle';
import { describeSlip } from '@/domain/questions/slips';
import type { QuestionBody, Subject } from '@/types/content';
import { refuse } from './fault';
import { fillBlank, hardSpotOf, readQuestionLine, unmark, type Line } from './line';
import { optionsOf, present, repliesTo, valuesOf, withValues, type Context } from './present';
import { acceptedSpellings } from './spellings';
import { voiced } from './voice';

/** Subjects whose wrong choices are other spellings of the answer. */
const COMPARES_SPELLINGS: Subject[] = ['spelling', 'conjugation', 'agreement'];

function readLine(body: string): Line {
  const line = readQuestionLine(body);
  if (line.detached !== undefined && line.detached !== BLANK)
    refuse('only the square brackets may follow "->"');
  return line;
}

export function readChoice(body: string, context: Context): QuestionBody {
  const line = readLine(body);
  const [{ text: answer }, ...wrong] = optionsOf(line, 2, context.notion.grade === 'CP' ? 3 : 4);
  const values = valuesOf(line, answer);
  const shown = present(line, answer, values, context);
  const replies = repliesTo(wrong, values, context.wording);

  if (wrong.length > 1 && COMPARES_SPELLINGS.includes(context.notion.subject)) {
    for (const { text } of wrong.filter(
      (option) => !foreseenMistakes(replies).includes(option.text),
    )) {
      const slip =
        /\p{L}/u.test(text) &&
        describeSlip(wordAround(shown.text, text), wordAround(shown.text, answer));
      if (slip) replies.remarks[text] = slip.remark;
    }
  }

  const texts = line.options.map((option) => option.text);
  const choices = areNumbers(texts) ? texts.sort() : shuffled(texts, seededRandom(context.id));
  return voiced({ ...shown, ...replies, type: 'mcq', choices, answer }, values, context);
}

export function readTyped(body: string, context: Context): QuestionBody {
  const line = readLine(body);
  const [right, ...wrong] = optionsOf(line, 1, 5);
  const written = right.text.split('/').map((spelling) => spelling.trim());
  const listed = written.map(unmark);
  const hardSpot = hardSpotOf(written[0]);
  const values = withValues(valuesOf(line, listed[0]), {
    hard: hardSpot && listed[0].slice(...hardSpot),
  });

  const question: QuestionBody = {
    ...present(line, listed[0], values, context),
    ...repliesTo(wrong, values, context.wording),
    type: 'type',
    answer: [...new Set(listed.flatMap(acceptedSpellings))],
    exactCase: context.exercise.flags.includes('capitals') || undefined,
    hardSpot,
  };
  return voiced(question, values, context);
}

export function readHunt(body: string, context: Context): QuestionBody {
  const line = readLine(body);
  const [right, wrong] = optionsOf(line, 2, 2);
  if (!line.marked.includes(BLANK) || line.marked.includes('*'))
    refuse('expected a sentence with [right|wrong] in it, and no *target*');
  const values = withValues(valuesOf(line, right.text), { given: wrong.text });
  const shown = present(line, right.text, values, context);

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
  return voiced({ ...shown, text, type: 'findError', choices, answer, repair }, values, context);
}
