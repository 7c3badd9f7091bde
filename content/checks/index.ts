import path from 'node:path';
import { openBank } from '@/domain/questions/bank';
import type { Notion, Question } from '@/types/content';
import { SOURCES, type Compiled } from '../pipeline/compile';
import type { Fault, Place } from '../pipeline/fault';
import { checkAnswers } from './answers';
import { checkShownWords, loadDictionary, type IsWord } from './dictionary';
import { checkPictureAges, checkPictures } from './pictures';
import { checkReasonLengths, checkReasons } from './reasons';
import { findRepeats } from './repeats';
import { checkExerciseSize, checkGradeSize, checkNotionSize } from './sizes';
import { checkLessonSpeech, checkQuestionSpeech } from './speech';
import { checkLessonTexts, checkQuestionTexts, lessonTexts } from './texts';
import { checkVerb } from './verbs';

const MOST_NEAR_TWINS = 0.2;

type Report = (place: Place, messages: Iterable<string>) => void;

function* checkLesson(notion: Notion, isWord: IsWord): Generator<string> {
  yield* checkLessonTexts(notion);
  yield* checkLessonSpeech(notion, isWord);
  yield* checkPictureAges(lessonTexts(notion).join(' '));
}

function* checkQuestion(question: Question, isWord: IsWord): Generator<string> {
  yield* checkAnswers(question);
  yield* checkReasons(question);
  yield* checkQuestionTexts(question);
  yield* checkShownWords(question, isWord);
  yield* checkQuestionSpeech(question, isWord);
  yield* checkPictures(question);
  yield* checkVerb(question);
}

function checkRepeats({ banks, places }: Compiled, inDictionary: IsWord, report: Report): void {
  const isName = (word: string): boolean =>
    /^\p{Lu}/u.test(word) && !inDictionary(word.toLowerCase());
  const { twins, nearTwins, longSentences } = findRepeats(
    banks.flatMap((bank) => bank.notions),
    banks.flatMap((bank) => openBank(bank).questions),
    isName,
  );

  for (const [one, other] of twins.map((ids) => ids.map((id) => places.get(id)!))) {
    report(one, [`repeats ${other.file}:${other.line}`]);
    report(other, [`repeats ${one.file}:${one.line}`]);
  }
  if (nearTwins.length > longSentences * MOST_NEAR_TWINS)
    report({ file: SOURCES, line: 0 }, [
      `${nearTwins.length} of ${longSentences} long sentences differ from another by one word`,
    ]);
}

/** Runs every check on the files that `wanted` names. Repeats are looked for in the whole bank. */
export async function checkBank(
  compiled: Compiled,
  wanted: (file: string) => boolean,
): Promise<Fault[]> {
  const inDictionary = await loadDictionary();
  const placeOf = (id: string): Place => compiled.places.get(id)!;
  const faults = [...compiled.faults];
  const report: Report = ({ file, line }, messages) => {
    if (wanted(file)) for (const message of new Set(messages)) faults.push({ file, line, message });
  };

  for (const bank of compiled.banks) {
    const { questions } = openBank(bank);
    const folder = { file: path.join(SOURCES, bank.grade.toLowerCase(), path.sep), line: 0 };
    report(folder, checkGradeSize(bank, questions));
    report(folder, checkReasonLengths(questions));
    for (const exercise of bank.exercises)
      report(placeOf(exercise.id), checkExerciseSize(exercise));

    for (const notion of bank.notions) {
      const { lesson } = compiled.sources.find(
        (source) => source.file === placeOf(notion.id).file,
      )!;
      const allowed = new Set(lesson.allow.flatMap((line) => line.body.split(/[, ]+/)));
      const isWord: IsWord = (word) => allowed.has(word) || inDictionary(word);
      const own = questions.filter((question) => question.notionId === notion.id);

      report(placeOf(notion.id), checkNotionSize(notion, own));
      report(placeOf(notion.id), checkLesson(notion, isWord));
      for (const question of own) report(placeOf(question.id), checkQuestion(question, isWord));
    }
  }

  checkRepeats(compiled, inDictionary, report);
  return faults.filter((fault) => wanted(fault.file));
}
