import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Marked, Tap, Txt } from '@/components/ui';
import { cardOf } from '@/domain/questions/card';
import { plainText } from '@/domain/questions/markup';
import { spokenCard } from '@/domain/questions/reading';
import type { Answer } from '@/domain/round/session';
import { useWording } from '@/hooks/useWording';
import { openLesson } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { useLibrary } from '@/store/library';
import type { Question } from '@/types/content';
import { Correction, MisplacedCards } from './Correction';
import { SpeakerButton } from './SpeakerButton';

function LessonLink({ question: { grade, notionId } }: { question: Question }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const title = useLibrary(({ banks }) => banks[grade]?.notionById.get(notionId)?.title ?? '');
  return (
    <Tap
      role="link"
      testID="lesson-link"
      aria-label={t('play.seeLessonNamed', { title: plainText(title) })}
      onPress={() => openLesson(notionId)}
      style={tw`min-h-12 flex-1 flex-row items-center gap-2`}
    >
      <Icon name="book" color="info" />
      <Txt kind="strong" color="info" style={tw`flex-1 underline`}>
        {t('play.seeLesson')}
      </Txt>
    </Tap>
  );
}

interface ExplanationProps {
  question: Question;
  answer: Answer;
  /** The voice reads it unasked. */
  aloud?: boolean;
}

/** The corrected sentence with the child's own form under it, one reason, and the way to the lesson. */
export function Explanation({
  question,
  answer: { given, verdict },
  aloud,
}: ExplanationProps): ReactElement {
  const { tw } = useTheme();
  const card = cardOf(question, given, verdict);
  const said = spokenCard(question, verdict);
  return (
    <View style={tw`gap-2`}>
      {card.misplaced.length > 0 ? (
        <MisplacedCards question={question} card={card} />
      ) : (
        <>
          <Correction question={question} card={card} />
          <Marked kind="tile" testID="explanation" style={tw`px-1 pt-1`}>
            {verdict.explanation}
          </Marked>
        </>
      )}
      <View style={tw`flex-row items-center gap-2 pb-1 pl-1`}>
        <LessonLink question={question} />
        <SpeakerButton text={said} unasked={aloud ? said : undefined} />
      </View>
    </View>
  );
}
