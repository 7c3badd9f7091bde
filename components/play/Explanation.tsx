import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Span, Tap, Txt } from '@/components/ui';
import type { TextKind } from '@/constants/theme';
import { compare, type Stretch } from '@/domain/questions/comparison';
import type { Verdict } from '@/domain/questions/marking';
import { speakable } from '@/domain/questions/reading';
import { useShortScreen } from '@/hooks/useShortScreen';
import { useWording } from '@/hooks/useWording';
import { openLesson } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { useLibrary } from '@/store/library';
import type { Question } from '@/types/content';
import { SpeakerButton } from './SpeakerButton';

/** Longer answers are set one under the other. */
const FITS_BESIDE = 11;
const LONG_EXPLANATION = 120;

function Side({
  label,
  stretches,
  tone,
  kind,
  testID,
}: {
  label: string;
  stretches: Stretch[];
  tone: 'good' | 'bad';
  kind: TextKind;
  testID: string;
}): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style('max-w-full grow rounded-2xl border-2 bg-card px-3 py-1.5', `border-${tone}`)}
    >
      <View style={tw`flex-row items-center gap-1`}>
        <Icon name={tone === 'good' ? 'checkmark' : 'close'} color={tone} size={16} />
        <Txt kind="small" color={tone} style={tw`shrink`}>
          {label}
        </Txt>
      </View>
      <Txt french kind={kind} testID={testID}>
        {stretches.map(({ text, differs }, i) =>
          differs ? (
            <Span key={i} bold underlined color={tone} ground={`${tone}tint`}>
              {text}
            </Span>
          ) : (
            text
          ),
        )}
      </Txt>
    </View>
  );
}

/** The child's answer beside the right one, the teacher's check, the lesson, and the right form last. */
export function Explanation({
  question,
  verdict,
}: {
  question: Question;
  verdict: Verdict;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const title = useLibrary(
    ({ banks }) => banks[question.grade]?.notionById.get(question.notionId)?.title ?? '',
  );
  const { given, expected } = compare(question, verdict);
  const isHunt = question.type === 'findError';
  const beside = Math.max(verdict.given.length, verdict.expected.length) <= FITS_BESIDE;
  const prose =
    useShortScreen() && verdict.explanation.length > LONG_EXPLANATION ? 'body' : 'reading';
  const answers = beside ? 'tile' : prose;
  return (
    <View style={tw`gap-2`}>
      <View style={tw.style('gap-2', beside && 'flex-row flex-wrap')}>
        <Side
          testID="given"
          label={t(isHunt ? 'play.theError' : 'play.yourAnswer')}
          stretches={given}
          tone="bad"
          kind={answers}
        />
        <Side
          testID="expected"
          label={t(isHunt ? 'play.theRepair' : 'play.rightAnswer')}
          stretches={expected}
          tone="good"
          kind={answers}
        />
      </View>
      <View style={tw`flex-row items-center gap-2`}>
        <Txt french kind={prose} testID="explanation" aria-live="polite" style={tw`flex-1`}>
          {verdict.explanation}
        </Txt>
        <SpeakerButton text={speakable(verdict.explanation)} />
      </View>
      <Tap
        role="link"
        testID="lesson-link"
        onPress={() => openLesson(question.notionId)}
        style={tw`min-h-12 flex-row items-center gap-2`}
      >
        <Icon name="book" color="info" />
        <Txt kind="strong" color="info" style={tw`flex-1 underline`}>
          {t('play.seeLesson', { title })}
        </Txt>
      </Tap>
      <View style={tw`flex-row items-center gap-2 rounded-2xl bg-goodtint px-3 py-2`}>
        <Icon name="checkmark-circle" color="good" />
        <Txt french kind={prose} color="good" testID="solution" style={tw`flex-1`}>
          {question.type === 'sort' ? question.solution.replace(/\s; /g, '\n') : question.solution}
        </Txt>
      </View>
    </View>
  );
}
