import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Pill, Txt, type IconName, type Tone } from '@/components/ui';
import type { Closure } from '@/domain/learner/openNotions';
import type { NotionState } from '@/domain/learner/progress';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

const LOOKS: Record<NotionState, { tone: Tone; icon: IconName }> = {
  toDiscover: { tone: 'info', icon: 'sparkles-outline' },
  inProgress: { tone: 'info', icon: 'footsteps' },
  toReview: { tone: 'warm', icon: 'flag' },
  acquired: { tone: 'good', icon: 'checkmark-circle' },
};

/** A notion's state, or with `count` how many notions are in that state. */
export function NotionBadge({
  state,
  count,
}: {
  state: NotionState;
  count?: number;
}): ReactElement {
  const t = useWording();
  const name = t(`year.states.${state}`);
  return (
    <Pill
      {...LOOKS[state]}
      label={count === undefined ? name : t('year.stateCount', { state: name, total: count })}
    />
  );
}

/** The state, and why rounds don't ask the notion or that they have yet to. */
export function NotionStatus({
  state,
  closure,
}: {
  state: NotionState;
  closure?: Closure;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const note = closure ? t(`year.${closure}`) : state === 'toDiscover' && t('explore.unpractised');
  return (
    <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
      <NotionBadge state={state} />
      {note && (
        <View style={tw`shrink flex-row items-center gap-1`}>
          {closure && <Icon name="time-outline" color="soft" size={16} />}
          <Txt kind="small" color="soft" style={tw`shrink`}>
            {note}
          </Txt>
        </View>
      )}
    </View>
  );
}
