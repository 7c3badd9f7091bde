import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar/Avatar';
import { Card, Pill, Txt } from '@/components/ui';
import { DUEL_LENGTH, scoreBy } from '@/domain/duels/duel';
import type { Match } from '@/domain/duels/lobby';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { AVATAR_SIZE, MemberRow } from './MemberRow';

function Player({
  name,
  equipped,
  score,
}: {
  name: string;
  equipped: Record<string, string>;
  score: number | null;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  return (
    <View style={tw`flex-1 items-center gap-1`}>
      <Avatar equipped={equipped} size={AVATAR_SIZE} />
      <Txt kind="title" centered>
        {t('duels.score', { score: score ?? 0, total: DUEL_LENGTH })}
      </Txt>
      <Txt kind="strong" centered style={tw`max-w-full`}>
        {name}
      </Txt>
    </View>
  );
}

/** One duel. The rival's score shows only when both have played. */
export function MatchRow({
  match: { duel, rival, state, score },
  action,
}: {
  match: Match;
  action?: ReactElement;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  if (!rival)
    return (
      <Card testID="duel">
        <Txt color="soft">{t('duels.states.left')}</Txt>
      </Card>
    );

  const invited = state === 'play' && duel.toMemberId === child.id;
  const news = t(invited ? 'duels.invited' : `duels.states.${state}`, {
    name: rival.nickname,
    score: score ?? 0,
    total: DUEL_LENGTH,
  });
  if (duel.status !== 'done')
    return (
      <MemberRow testID="duel" member={rival} detail={news}>
        {action}
      </MemberRow>
    );
  return (
    <Card testID="duel">
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Txt kind="heading" color={state === 'won' ? 'good' : 'ink'} style={tw`shrink`}>
          {news}
        </Txt>
        <Pill tone="good" icon="checkmark" label={t('duels.done')} />
      </View>
      <View style={tw`flex-row gap-2`}>
        <Player name={t('duels.you')} equipped={child.equipped} score={score} />
        <Player
          name={rival.nickname}
          equipped={rival.avatarEquipped}
          score={scoreBy(duel, rival.memberId)}
        />
      </View>
    </Card>
  );
}
