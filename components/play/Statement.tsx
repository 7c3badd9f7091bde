import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Emoji, Span, Txt, useAnnouncement } from '@/components/ui';
import type { TextKind } from '@/constants/theme';
import { spokenQuestion, speakable } from '@/domain/questions/reading';
import { BLANK } from '@/domain/common/text';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Question } from '@/types/content';
import { SpeakerButton } from './SpeakerButton';

const LONG_SENTENCE = 36;
const FEW_WORDS = 14;

function Sentence({
  question: { text, target, hint },
  filling,
  kind,
}: {
  question: Question;
  filling?: string;
  kind: TextKind;
}): ReactElement {
  const t = useWording();
  const [before, after] = target
    ? [text.slice(0, target[0]), text.slice(target[1])]
    : text.split(BLANK);
  return (
    <Txt
      french
      centered
      testID="sentence"
      kind={kind}
      accessibilityHint={text.includes(BLANK) ? t('play.blank') : undefined}
    >
      {before}
      {target && (
        <Span bold underlined color="info">
          {text.slice(...target)}
        </Span>
      )}
      {!target &&
        after !== undefined &&
        (filling ? (
          <Span bold color="good">
            {filling}
          </Span>
        ) : (
          <Span color="warm" ground="warmtint">
            {BLANK}
          </Span>
        ))}
      {after}
      {hint && <Span color="soft">{`${text ? ' ' : ''}(${hint})`}</Span>}
    </Txt>
  );
}

/** The instruction, then the picture and the sentence. After the verdict, the blank holds the right form. */
export function Statement({
  question,
  rightForm,
}: {
  question: Question;
  rightForm?: string;
}): ReactElement {
  const { tw } = useTheme();
  const cramped = useShortScreen();
  const { type, grade, prompt, picture, hint } = question;
  // A hunt's sentence is the input itself.
  const shown = type === 'findError' ? { ...question, text: '' } : question;
  const fills = type === 'mcq' || type === 'type';
  const length = shown.text.length + (hint?.length ?? 0);
  const kind =
    cramped && (!fills || length > LONG_SENTENCE)
      ? 'tile'
      : length <= FEW_WORDS
        ? 'letter'
        : 'question';
  const spoken = spokenQuestion(question);
  useAnnouncement(spoken);
  return (
    <>
      <View style={tw`min-h-12 flex-row items-center gap-3`}>
        <Txt french kind="heading" role="heading" testID="prompt" style={tw`flex-1`}>
          {prompt}
        </Txt>
        <SpeakerButton text={spoken} unasked={grade === 'CP' ? speakable(prompt) : undefined} />
      </View>
      {shown.text || picture || hint ? (
        <Card style={tw.style('justify-center gap-0 px-3 py-2', fills && 'grow')}>
          {picture ? (
            <Emoji
              meaningful
              size={(type === 'mcq' && [...picture].length <= 2 ? 96 : 64) * (cramped ? 0.75 : 1)}
            >
              {picture}
            </Emoji>
          ) : null}
          {shown.text || hint ? (
            <Sentence question={shown} filling={rightForm} kind={kind} />
          ) : null}
        </Card>
      ) : null}
      {fills && <View style={tw`-mb-3 grow`} />}
    </>
  );
}
