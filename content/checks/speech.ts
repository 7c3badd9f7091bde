import { mark } from '@/domain/questions/marking';
import { citationsOf } from '@/domain/questions/markup';
import { spokenCard, spokenQuestion } from '@/domain/questions/reading';
import { KEY_WORDS } from '@/domain/questions/sounds';
import { spoken } from '@/domain/questions/spoken';
import type { Marked, Notion, Question } from '@/types/content';
import { pictureName } from '../pipeline/pictures';
import { unknownWords, type IsWord } from './dictionary';
import { mistakesOf } from './mistakes';
import { explanationsOf, lessonTexts } from './texts';

function* checkSaid(said: string, isWord: IsWord): Generator<string> {
  if (/[_{}/]/.test(said)) yield `the voice would be given a mark of the source format: ${said}`;
  for (const word of unknownWords(said, isWord))
    yield `the voice would say "${word}", which is no word: cite it as _letters_, leave it unsaid, or put a right word on an "allow:" line`;
}

/** `asked` is the word that a question is about. Its own sound can't be explained by it. */
function* checkSounds(text: Marked, asked?: string): Generator<string> {
  for (const { text: sound } of citationsOf(text).filter(({ kind }) => kind === 'sound')) {
    const keyWord = KEY_WORDS[sound];
    if (!keyWord) yield `the sound /${sound}/ has no key word`;
    else if (keyWord.place && keyWord.word === asked)
      yield `"${asked}" is the key word of /${sound}/: ask another word`;
  }
}

/** Whatever the voice says of a question, before and after any answer, is a word, a listed name or a letter. */
export function* checkQuestionSpeech(question: Question, isWord: IsWord): Generator<string> {
  const cards = mistakesOf(question).map((given) => spokenCard(question, mark(question, given)));
  for (const said of new Set([spokenQuestion(question), spoken(question.explanation), ...cards]))
    yield* checkSaid(said, isWord);
  for (const text of [question.prompt, question.heard ?? '', ...explanationsOf(question)])
    yield* checkSounds(
      text,
      pictureName(question.picture) ?? question.pictureNames?.[question.solution],
    );
}

export function* checkLessonSpeech(notion: Notion, isWord: IsWord): Generator<string> {
  for (const text of lessonTexts(notion)) {
    yield* checkSaid(spoken(text), isWord);
    yield* checkSounds(text);
  }
}
