import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { FREE_ROUNDS_A_DAY } from '@/domain/family/access';
import { isStageOpen } from '@/domain/rewards/road';
import { MODE_RULES, type ModeRules } from '@/domain/round/modes';
import { requestOf, type SessionIn } from '@/domain/round/session';
import { useAtLimit } from '@/hooks/useAtLimit';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { backToClassmates, backToHome, backToRoad } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { correctMistakes, leaveRound } from '@/store/play';

/** A round that is about a stage or a duel goes back to their list. */
const LISTS: Partial<Record<NonNullable<ModeRules['about']>, () => void>> = {
  stage: backToRoad,
  duel: backToClassmates,
};

/** What Results offers. Correcting comes first for as long as a mistake is left. */
export function Exits({
  session: { round, toCorrect },
}: {
  session: SessionIn<'results'>;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const { limited, replayable, about } = MODE_RULES[round.mode];
  const atLimit = useAtLimit() && limited;

  const canReplay = replayable && !atLimit;
  const nextStage =
    canReplay && round.stage && isStageOpen(child.roadStars, round.stage + 1)
      ? round.stage + 1
      : undefined;
  const toList = about && LISTS[about];
  const first = toCorrect.length ? 'correct' : nextStage ? 'next' : canReplay ? 'again' : 'leave';
  const lookOf = (exit: typeof first): 'main' | 'outlined' =>
    exit === first ? 'main' : 'outlined';

  return (
    <>
      {atLimit && <Notice tone="warm">{t('home.limitBody', { count: FREE_ROUNDS_A_DAY })}</Notice>}
      {toCorrect.length > 0 && (
        <Button
          testID="correct"
          icon="pencil"
          label={t('play.correct')}
          onPress={correctMistakes}
        />
      )}
      {nextStage !== undefined && (
        <Button
          testID="next-stage"
          look={lookOf('next')}
          icon="arrow-forward"
          label={t('play.nextStage')}
          onPress={() => leaveRound({ mode: round.mode, stage: nextStage })}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          testID="leave"
          look={lookOf('leave')}
          icon={toList ? 'arrow-back' : 'home'}
          label={t(toList ? 'common.back' : 'common.home')}
          onPress={toList ?? backToHome}
          style={tw`grow px-3`}
        />
        {canReplay && (
          <Button
            testID="again"
            look={lookOf('again')}
            icon="refresh"
            label={t('play.again')}
            onPress={() => leaveRound(requestOf(round))}
            style={tw`grow px-3`}
          />
        )}
      </View>
    </>
  );
}
