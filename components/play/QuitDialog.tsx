import type { ReactElement } from 'react';
import { Button, Dialog } from '@/components/ui';
import { MODE_RULES } from '@/domain/round/modes';
import type { Round } from '@/domain/saves';
import { isLearningToRead } from '@/domain/questions/reading';
import { useChild } from '@/hooks/useChild';
import { useSpeech } from '@/hooks/useSpeech';
import { useWording } from '@/hooks/useWording';
import { goBack } from '@/lib/navigation';
import { keepPlaying, leaveRound } from '@/store/play';
import type { RoundRequest } from '@/types/play';
import { inFrench } from './SpeakerButton';

/** `next` is the round for which the child would quit this one. */
export function QuitDialog({ round, next }: { round: Round; next?: RoundRequest }): ReactElement {
  const t = useWording();
  const body = MODE_RULES[round.mode].resumes ? 'play.quitResumable' : 'play.quitBody';
  const said = inFrench((say) => [say('play.quitTitle'), say(body)]);
  useSpeech(said, isLearningToRead(useChild().grade) ? said : undefined);
  return (
    <Dialog title={t('play.quitTitle')} body={t(body)} onDismiss={keepPlaying}>
      <Button icon="play" label={t('play.keepPlaying')} onPress={keepPlaying} />
      <Button
        look="outlined"
        icon="close"
        label={t('play.stop')}
        onPress={next ? () => leaveRound(next) : goBack}
      />
    </Dialog>
  );
}
