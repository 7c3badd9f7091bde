import type { Question } from '@/types/content';
import { BLANK_WORD, wordsOf } from '../common/text';

/** Drops what a voice would name or spell out. */
export const speakable = (text: string): string =>
  text
    .replace(/\p{Extended_Pictographic}|\p{Emoji_Modifier}|[\ufe0f\u200d*]/gu, '')
    .replace(/→/g, ',')
    .replace(/\s+/g, ' ')
    .trim();

/** True when sounding the text out is the very task, so that hearing it would give the answer. */
function mustDecode({ grade, subject, type, notionId, text }: Question): boolean {
  if (subject === 'spelling') return grade === 'CP' || type === 'findError';
  return notionId === 'cp.vocabulary.premiers-mots' && wordsOf(text).length <= 2;
}

/** The instruction and the sentence. A word that holds the blank becomes a pause; choices, tiles and pictures are never read. */
export function spokenQuestion(question: Question): string {
  if (mustDecode(question)) return speakable(question.prompt);
  const sentence = question.text.replace(BLANK_WORD, '…');
  return speakable(
    [question.prompt, sentence, question.hint && `(${question.hint})`].filter(Boolean).join(' '),
  );
}
