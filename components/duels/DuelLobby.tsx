import { useState, type ReactElement } from 'react';
import { tell } from '@/components/shell/toast';
import { Waiting } from '@/components/shell/Waiting';
import { Button, Section } from '@/components/ui';
import { useChild } from '@/hooks/useChild';
import { useDuels } from '@/hooks/useDuels';
import { useWording } from '@/hooks/useWording';
import type { Failure } from '@/lib/http';
import { MatchRow } from './MatchRow';
import { MemberRow } from './MemberRow';
import { Obstacle, obstacleFor } from './Obstacle';

/** Enough to leave the classmates within reach. */
const SHOWN_AT_FIRST = 3;

export function DuelLobby({ classCode }: { classCode: string }): ReactElement {
  const t = useWording();
  const [showAll, setShowAll] = useState(false);

  function explain(failure: Failure): void {
    const ofTheDuel =
      failure === 'duelOpen' ||
      failure === 'duelExpired' ||
      failure === 'duelNotFound' ||
      failure === 'memberNotFound';
    tell(
      'error',
      t(ofTheDuel ? `duels.setbacks.${failure}` : `duels.obstacles.${obstacleFor(failure)}.title`),
    );
  }

  const { lobby, failure, refreshing, refresh, start, starting, lastPlayedId } = useDuels(
    useChild(),
    classCode,
    explain,
  );
  if (failure)
    return (
      <Obstacle kind={obstacleFor(failure)}>
        <Button label={t('common.retry')} icon="refresh" busy={refreshing} onPress={refresh} />
      </Obstacle>
    );
  if (!lobby) return <Waiting />;
  const { toPlay, others, classmates } = lobby;
  const latestFirst = [...others].sort(
    (a, b) => Number(b.duel.id === lastPlayedId) - Number(a.duel.id === lastPlayedId),
  );

  return (
    <>
      {toPlay.length > 0 && (
        <Section title={t('duels.yourTurn')}>
          {toPlay.map((match) => {
            const verb = match.state === 'resume' ? 'resume' : 'play';
            const action = (
              <Button
                label={t(`duels.${verb}`)}
                aria-label={t(`duels.${verb}Against`, { name: match.rival?.nickname ?? '' })}
                busy={starting === match.duel}
                onPress={() => start(match.duel)}
              />
            );
            return <MatchRow key={match.duel.id} match={match} action={action} />;
          })}
        </Section>
      )}
      {others.length > 0 && (
        <Section title={t('duels.yourDuels')}>
          {latestFirst.slice(0, showAll ? undefined : SHOWN_AT_FIRST).map((match) => (
            <MatchRow key={match.duel.id} match={match} />
          ))}
          {others.length > SHOWN_AT_FIRST && (
            <Button
              look="plain"
              label={t(showAll ? 'duels.showFewer' : 'duels.showAll')}
              onPress={() => setShowAll(!showAll)}
            />
          )}
        </Section>
      )}
      {classmates.length === 0 ? (
        <Obstacle kind="alone" />
      ) : (
        <Section title={t('duels.yourClass')}>
          {classmates.map(({ member, engaged }) => (
            <MemberRow
              key={member.memberId}
              testID="classmate"
              member={member}
              detail={engaged ? t('duels.engaged') : undefined}
            >
              {!engaged && (
                <Button
                  look="outlined"
                  label={t('duels.challenge')}
                  aria-label={t('duels.challengeName', { name: member.nickname })}
                  busy={starting === member}
                  onPress={() => start(member)}
                />
              )}
            </MemberRow>
          ))}
        </Section>
      )}
    </>
  );
}
