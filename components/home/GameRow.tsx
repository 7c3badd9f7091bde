import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Row } from '@/components/ui';
import { MODE_BADGES } from '@/constants/modes';
import { currentStage, STAGES } from '@/domain/rewards/road';
import { MODE_RULES } from '@/domain/round/modes';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { openClassmates, openRoad, openRound } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import type { Mode } from '@/types/play';
import { GameSpeaker } from './GameSpeaker';

/** A game that is about a stage or a duel opens on their list. */
function openGame(mode: Mode): void {
  const { about } = MODE_RULES[mode];
  if (about === 'stage') openRoad();
  else if (about === 'duel') openClassmates();
  else openRound(mode);
}

export function GameRow({ mode, closed }: { mode: Mode; closed: boolean }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { roadStars } = useChild();
  const { icon, color } = MODE_BADGES[mode];
  const detail =
    MODE_RULES[mode].about === 'stage'
      ? t('home.stage', { stage: currentStage(roadStars), total: STAGES })
      : t(`home.modes.${mode}.about`);
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1`}>
        <Row
          testID={`mode-${mode}`}
          title={t(`home.modes.${mode}.name`)}
          detail={detail}
          picture={<IconTile icon={icon} color={closed ? 'muted' : color} size={52} />}
          disabled={closed}
          onPress={() => openGame(mode)}
        />
      </View>
      <GameSpeaker mode={mode} />
    </View>
  );
}
