import { openBank } from '@/domain/questions/bank';
import { SOURCES, type Compiled } from '../pipeline/compile';
import type { Fault } from '../pipeline/fault';
import { checkAnswers } from './answers';
import {
  checkWords,
  correctTexts,
  loadDictionary,
  withoutMentions,
  type IsWord,
} from './dictionary';
import { findRepeats } from './repeats';
import { checkGradeSize, checkNotionSize } from './sizes';
import { checkQuestionTexts, checkText, lessonTexts } from './texts';
import { checkVerb } from './verbs';

const MOST_NEAR_TWINS = 0.2;

/** Runs every check on the files that `wanted` names. Repeats are looked for in the whole bank. */
export async function checkBank(
  { banks: files, sources, places, faults: structural }: Compiled,
  wanted: (file: string) => boolean,
): Promise<Fault[]> {
  const inDictionary = await loadDictionary();
  const banks = files.map(openBank);
  const faults = [...structural];
  const report = (id: string, messages: Iterable<string>): void => {
    const { file, line } = places.get(id) ?? { file: SOURCES, line: 0 };
    for (const message of new Set(messages)) faults.push({ file, line, message });
  };

  for (const bank of banks) {
    report(bank.grade, checkGradeSize(bank));
    for (const notion of bank.notions.filter(({ id }) => wanted(places.get(id)!.file))) {
      const { lesson } = sources.find((source) => source.file === places.get(notion.id)!.file)!;
      const allowed = new Set(lesson.allow.flatMap((line) => line.body.split(/[, ]+/)));
      const isWord: IsWord = (word) => allowed.has(word) || inDictionary(word);
      const questions = bank.questions.filter((question) => question.notionId === notion.id);
      report(notion.id, checkNotionSize(notion, questions));
      for (const text of lessonTexts(notion))
        report(notion.id, [...checkText(text), ...checkWords(withoutMentions(text), isWord)]);
      for (const question of questions) {
        const words = correctTexts(question).flatMap((text) => [...checkWords(text, isWord)]);
        report(question.id, [
          ...checkAnswers(question),
          ...checkQuestionTexts(question),
          ...words,
          ...checkVerb(question),
        ]);
      }
    }
  }

  const isName = (word: string): boolean =>
    /^\p{Lu}/u.test(word) && !inDictionary(word.toLowerCase());
  const repeats = findRepeats(
    banks.flatMap((bank) => bank.notions),
    banks.flatMap((bank) => bank.questions),
    isName,
  );
  for (const pair of repeats.twins) {
    for (const [id, other] of [pair, [...pair].reverse()])
      report(id, [`repeats ${places.get(other)!.file}:${places.get(other)!.line}`]);
  }
  if (repeats.nearTwins.length > repeats.longSentences * MOST_NEAR_TWINS)
    report('bank', [
      `${repeats.nearTwins.length} of ${repeats.longSentences} long sentences differ from another by one word`,
    ]);
  return faults.filter((fault) => wanted(fault.file));
}
