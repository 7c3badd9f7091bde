import { useContext, type ReactElement } from 'react';
import { Card, Emoji, Span, Squeeze, Txt } from '@/components/ui';
import type { TextKind } from '@/constants/theme';
import { BLANK, BLANK_WORD } from '@/domain/common/text';
import { wordMeant } from '@/domain/questions/wordMeant';
import type { Answer } from '@/domain/round/session';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Question } from '@/types/content';
import { Glimpse } from './Glimpse';
import { Instruction } from './Instruction';

const ONE_SYLLABLE = 3;
const FEW_WORDS = 14;
/** A picture's size at each squeeze. */
const PICTURE_SIZES = [88, 72, 56, 44];

interface StatementProps {
  question: Question;
  answer?: Answer;
  /** What the child has written so far, in a typed question. */
  typed?: string;
  /** The input shows the sentence itself. */
  textless?: boolean;
  /** The sentence's card takes the room that the input leaves. */
  grows?: boolean;
}

/** What stands in the blank: nothing yet, the child's letters, or the right form once answered. */
function Filling({ answer, typed }: Pick<StatementProps, 'answer' | 'typed'>): ReactElement {
  if (answer)
    return (
      <Span bold color="good">
        {answer.verdict.expected}
      </Span>
    );
  if (!typed)
    return (
      <Span color="warm" ground="warmtint">
        {BLANK}
      </Span>
    );
  return (
    <Span bold underlined color="warm" ground="warmtint">
      {typed}
    </Span>
  );
}

/** A child may write the whole word where only some letters are missing: the blank then takes its place. */
function aroundBlank(question: Question, typed = ''): string[] {
  const { text } = question;
  const isWholeWord =
    question.type === 'type' &&
    typed !== '' &&
    wordMeant(text, typed, question.answer[0]) === typed;
  return text.split(isWholeWord ? BLANK_WORD : BLANK);
}

function kindFor(characters: number): TextKind {
  if (characters <= ONE_SYLLABLE) return 'giant';
  return characters <= FEW_WORDS ? 'letter' : 'question';
}

function Sentence({ question, answer, typed }: StatementProps): ReactElement {
  const { text, target, hint } = question;
  const t = useWording();
  const hasBlank = text.includes(BLANK);
  const [before, after] = target
    ? [text.slice(0, target[0]), text.slice(target[1])]
    : aroundBlank(question, answer ? '' : typed);
  const kind = kindFor(text.length + (hint?.length ?? 0));
  return (
    <Txt
      french
      centered
      testID="sentence"
      kind={kind}
      accessibilityHint={hasBlank ? t('play.blank') : undefined}
    >
      {before}
      {target && (
        <Span bold underlined color="info">
          {text.slice(...target)}
        </Span>
      )}
      {!target && hasBlank && <Filling answer={answer} typed={typed} />}
      {after}
      {hint && <Span color="soft">{`${text ? ' ' : ''}(${hint})`}</Span>}
    </Txt>
  );
}

/** The instruction, then the picture and the sentence. */
export function Statement({
  question,
  answer,
  typed,
  textless,
  grows,
}: StatementProps): ReactElement {
  const { tw } = useTheme();
  const squeeze = useContext(Squeeze);
  const { picture, hint, glimpse } = question;
  const text = textless ? '' : question.text;
  // A word typed with no blank to fill gets a line of its own.
  const needsLine = typed !== undefined && (!text.includes(BLANK) || !!question.target);
  const hasCard = !!(text || picture || hint || needsLine);
  const pictureSize = PICTURE_SIZES[squeeze] * ([...(picture ?? '')].length <= 2 ? 1 : 0.7);

  return (
    <>
      <Instruction question={question} answer={answer} alone={grows && !hasCard} />
      {hasCard && (
        <Card
          style={tw.style('justify-center gap-0 px-3', squeeze ? 'py-1' : 'py-3', grows && 'grow')}
        >
          {picture ? (
            <Emoji meaningful size={pictureSize}>
              {picture}
            </Emoji>
          ) : null}
          {text || hint ? (
            <Sentence question={{ ...question, text }} answer={answer} typed={typed} />
          ) : null}
          {needsLine && (
            <Txt french centered testID="answer-line" kind="question">
              <Filling answer={answer} typed={typed} />
            </Txt>
          )}
        </Card>
      )}
      {glimpse ? <Glimpse words={glimpse} typed={typed} /> : null}
    </>
  );
}
