import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Emoji, Icon, Marked, Span, Txt } from '@/components/ui';
import { BINS } from '@/constants/modes';
import type { CardContent, Stretch } from '@/domain/questions/card';
import { splitPicture } from '@/domain/questions/pictures';
import { usePlainBins } from '@/hooks/usePlainBins';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import type { Question, WordClass } from '@/types/content';

interface CorrectionProps {
  question: Question;
  card: CardContent;
}

/** The answer in its verdict's colour, cited words in the reason's, and a mark under the letters to look at. */
function spans(stretches: Stretch[], tone: 'good' | 'bad'): ReactNode[] {
  return stretches.map(({ text, role, spot }, i) => {
    if (!role) return text;
    if (role === 'cited')
      return (
        <Span key={i} bold color="info">
          {text}
        </Span>
      );
    return (
      <Span key={i} bold color={tone} underlined={spot} ground={spot ? `${tone}tint` : undefined}>
        {text}
      </Span>
    );
  });
}

function Line({ tone, children }: { tone: 'good' | 'bad'; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Icon name={tone === 'good' ? 'checkmark-circle' : 'close-circle'} color={tone} />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2`}>{children}</View>
    </View>
  );
}

const textOf = (stretches: Stretch[]): string => stretches.map(({ text }) => text).join('');

export function Correction({
  question: { type, picture, hint },
  card,
}: CorrectionProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const cue = hint && <Span color="soft">{` (${hint})`}</Span>;
  const isPicture = splitPicture(textOf(card.solution)).words === '';

  return (
    <View style={tw`flex-row items-center gap-3 rounded-2xl border border-line bg-card p-3`}>
      <View style={tw`flex-1 gap-2`}>
        {card.asked.length > 0 && (
          <Txt french kind="tile" testID="asked">
            {spans(card.asked, 'good')}
            {cue}
          </Txt>
        )}
        <Line tone="good">
          <Txt french kind={isPicture ? 'score' : 'question'} testID="solution">
            {spans(card.solution, 'good')}
            {card.asked.length === 0 && cue}
          </Txt>
        </Line>
        <Line tone="bad">
          <Txt kind="small" color="soft">
            {t(type === 'findError' ? 'play.theError' : 'play.yourAnswer')}
          </Txt>
          <Txt french kind={isPicture ? 'letter' : 'tile'} testID="given">
            {spans(card.given, 'bad')}
          </Txt>
        </Line>
      </View>
      {picture ? (
        <Emoji meaningful size={[...picture].length > 2 ? 24 : 48}>
          {picture}
        </Emoji>
      ) : null}
    </View>
  );
}

/** Each card of a sort that was not in its bin: where it goes, where the child put it, and why. */
export function MisplacedCards({ question, card }: CorrectionProps): ReactElement {
  const { tw } = useTheme();
  const plain = usePlainBins(question);
  const nameOf = (bin: WordClass): string =>
    plain ? `${BINS[bin].picture} ${BINS[bin].question}` : bin;

  return (
    <View testID="explanation" style={tw`gap-2`}>
      {card.asked.length > 0 && (
        <Txt french kind="tile" testID="asked" style={tw`px-1`}>
          {spans(card.asked, 'good')}
        </Txt>
      )}
      {card.misplaced.map(({ face, bin, givenBin, reason }) => (
        <View
          key={face}
          testID="solution"
          style={tw`gap-1 rounded-2xl border border-line bg-card p-3`}
        >
          <View style={tw`flex-row flex-wrap items-center gap-x-3`}>
            <Txt french kind="title">
              {face}
            </Txt>
            <View style={tw`max-w-full flex-row items-center gap-1`}>
              <Icon name="checkmark-circle" color="good" size={20} />
              <Txt french kind="heading" color="good">
                {nameOf(bin)}
              </Txt>
            </View>
            {givenBin && !plain && (
              <View style={tw`max-w-full flex-row items-center gap-1`}>
                <Icon name="close-circle" color="bad" size={20} />
                <Txt french color="bad">
                  {givenBin}
                </Txt>
              </View>
            )}
          </View>
          <Marked kind="reading">{reason}</Marked>
        </View>
      ))}
    </View>
  );
}
