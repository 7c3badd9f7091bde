import type { ReactElement } from 'react';
import { stageGoal } from '@/components/road/stageGoal';
import { TopBar } from '@/components/shell/TopBar';
import { Button, IconTile, Message, Pill, Screen } from '@/components/ui';
import { MODE_BADGES } from '@/constants/modes';
import { FREE_ROUNDS_A_DAY, barrierOf, type Barrier } from '@/domain/family/access';
import { plainText } from '@/domain/questions/markup';
import { bossOf } from '@/domain/rewards/road';
import { MODE_RULES } from '@/domain/round/modes';
import { useChild, useDevice } from '@/hooks/useChild';
import { useClock } from '@/hooks/useClock';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { backToHome, goBack } from '@/lib/navigation';
import type { Translate } from '@/lib/wording';
import { startRound } from '@/store/play';
import type { RoundRequest } from '@/types/play';
import { ScreenVoice } from './SpeakerButton';

interface Words {
  title: string;
  body?: string;
}

/** An address may also name a notion that the child's grade doesn't have. */
type Obstacle = Barrier | 'noLesson';

const BARRIER_PICTURES: Record<Obstacle, string> = {
  limit: '🌙',
  challengeDone: '🔥',
  stageLocked: '🔒',
  noDuel: '🗺️',
  noLesson: '🗺️',
};

function BarrierCard({ barrier }: { barrier: Obstacle }): ReactElement {
  const t = useWording();
  const wordsIn = (say: Translate): Words =>
    barrier === 'limit'
      ? { title: say('home.limitTitle'), body: say('home.limitBody', { count: FREE_ROUNDS_A_DAY }) }
      : { title: say(`play.${barrier}`) };
  return (
    <Screen
      testID="refusal"
      footer={<Button icon="home" label={t('common.backHome')} onPress={backToHome} />}
    >
      <Message picture={BARRIER_PICTURES[barrier]} {...wordsIn(t)}>
        <ScreenVoice lines={(say) => Object.values(wordsIn(say))} />
      </Message>
    </Screen>
  );
}

/** No round exists, and no clock runs, until its button is tapped. */
export function StartCard({ request }: { request: RoundRequest }): ReactElement {
  const { mode, stage, notionId } = request;
  const t = useWording();
  const child = useChild();
  const device = useDevice();
  const bank = useBank(child.grade);
  const notion = bank?.notionById.get(notionId ?? '');
  const barrier = useClock((moment) =>
    bank ? barrierOf(request, child, device, moment, bank) : null,
  );
  if (barrier) return <BarrierCard barrier={barrier} />;
  if (notionId && !notion) return <BarrierCard barrier="noLesson" />;

  const boss = stage ? bossOf(stage) : undefined;
  const best = MODE_RULES[mode].timeLimitMs && child.timedBest;
  const wordsIn = (say: Translate): Words => {
    if (stage)
      return { title: boss?.name ?? say('explore.stage', { stage }), body: stageGoal(say, stage) };
    const about = notion ? plainText(notion.title) : say(`home.modes.${mode}.about`);
    return { title: say(`home.modes.${mode}.name`), body: about };
  };

  return (
    <Screen
      testID="start-card"
      header={<TopBar back={goBack} />}
      footer={<Button testID="start" icon="play" label={t('play.start')} onPress={startRound} />}
    >
      <Message
        picture={boss?.picture ?? <IconTile {...MODE_BADGES[mode]} size={112} />}
        {...wordsIn(t)}
      >
        {best ? (
          <Pill testID="best" tone="warm" icon="trophy" label={t('play.best', { count: best })} />
        ) : null}
        <ScreenVoice lines={(say) => Object.values(wordsIn(say))} />
      </Message>
    </Screen>
  );
}
