import type { ReactElement } from 'react';
import { stageGoal } from '@/components/road/stageGoal';
import { TopBar } from '@/components/shell/TopBar';
import { Button, IconTile, Message, Screen } from '@/components/ui';
import { MODE_BADGES } from '@/constants/modes';
import { FREE_ROUNDS_A_DAY, type Refusal } from '@/domain/family/access';
import { bossOf } from '@/domain/rewards/road';
import { useWording } from '@/hooks/useWording';
import { backToHome, goBack } from '@/lib/navigation';
import type { RoundRequest } from '@/types/play';

const REFUSAL_PICTURES: Record<Refusal, string> = {
  limit: '🌙',
  challengeDone: '🔥',
  stageLocked: '🔒',
  noDuel: '🧭',
};

export function RefusalCard({ refusal }: { refusal: Refusal }): ReactElement {
  const t = useWording();
  const words =
    refusal === 'limit'
      ? { title: t('home.limitTitle'), body: t('home.limitBody', { count: FREE_ROUNDS_A_DAY }) }
      : { title: t(`play.${refusal}`) };
  return (
    <Screen
      testID="refusal"
      footer={<Button icon="home" label={t('common.backHome')} onPress={backToHome} />}
    >
      <Message picture={REFUSAL_PICTURES[refusal]} {...words} />
    </Screen>
  );
}

/** No round exists, and no clock runs, until its button is tapped. */
export function StartCard({
  request: { mode, stage },
  onStart,
}: {
  request: RoundRequest;
  onStart: () => void;
}): ReactElement {
  const t = useWording();
  const boss = stage ? bossOf(stage) : undefined;
  return (
    <Screen
      testID="start-card"
      header={<TopBar back={goBack} />}
      footer={<Button testID="start" icon="play" label={t('play.start')} onPress={onStart} />}
    >
      <Message
        picture={boss?.picture ?? <IconTile {...MODE_BADGES[mode]} size={112} />}
        title={boss?.name ?? (stage ? t('explore.stage', { stage }) : t(`home.modes.${mode}.name`))}
        body={stage ? stageGoal(t, stage) : t(`home.modes.${mode}.about`)}
      />
    </Screen>
  );
}
