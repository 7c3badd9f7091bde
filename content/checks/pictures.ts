import { readFileSync } from 'node:fs';
import { splitPicture } from '@/domain/questions/pictures';
import type { Question } from '@/types/content';
import { bareEmoji, pictureName } from '../pipeline/pictures';
import { explanationsOf } from './texts';

/** Android 7, the oldest that the app supports, draws no later emoji. */
const NEWEST_EMOJI = 3;

const EMOJI: Record<string, { emoji_version: string }> = JSON.parse(
  readFileSync(require.resolve('unicode-emoji-json/data-by-emoji.json'), 'utf8'),
);
const VERSIONS = new Map(
  Object.entries(EMOJI).map(([emoji, data]) => [bareEmoji(emoji), Number(data.emoji_version)]),
);

const picturesIn = (text: string): string[] =>
  text.match(
    /\p{Extended_Pictographic}(?:\ufe0f|\p{Emoji_Modifier}|\u200d\p{Extended_Pictographic})*/gu,
  ) ?? [];

export function* checkPictureAges(text: string): Generator<string> {
  for (const picture of picturesIn(text))
    if ((VERSIONS.get(bareEmoji(picture)) ?? Infinity) > NEWEST_EMOJI)
      yield `${picture} is too recent for Android 7`;
}

export function* checkPictures(question: Question): Generator<string> {
  const choices = question.type === 'type' ? [] : question.choices;
  const pictures = [
    question.picture,
    ...choices.map((choice) => splitPicture(choice).picture),
  ].join(' ');

  yield* checkPictureAges(
    [pictures, question.prompt, question.text, ...explanationsOf(question)].join(' '),
  );
  for (const picture of picturesIn(pictures))
    if (!pictureName(picture)) yield `${picture} is not listed in content/pictures.txt`;
}
