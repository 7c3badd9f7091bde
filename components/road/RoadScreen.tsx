import type { ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { ScreenVoice } from '@/components/play/SpeakerButton';
import { TopBar } from '@/components/shell/TopBar';
import { Emoji, Icon, Screen, Stars, Tap, Txt } from '@/components/ui';
import { bossOf, clearedStages, currentStage, isStageOpen, STAGES } from '@/domain/rewards/road';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { goBack, openStage } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';

const ALL_STAGES = Array.from({ length: STAGES }, (_, i) => i + 1);
const ROW_HEIGHT = 112;

function Stage({
  stage,
  roadStars,
  height,
}: {
  stage: number;
  roadStars: number[];
  height: number;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const open = isStageOpen(roadStars, stage);
  const cleared = stage <= clearedStages(roadStars);
  const stars: number | undefined = roadStars[stage - 1];
  const boss = bossOf(stage);
  const rail = (lit: boolean, shown: boolean): ReactElement => (
    <View style={tw.style('w-1 flex-1', shown ? (lit ? 'bg-brand' : 'bg-line') : '')} />
  );
  return (
    <Tap
      testID={`stage-${stage}`}
      disabled={!open}
      onPress={() => openStage(stage)}
      style={[tw`flex-row items-center gap-3 px-4`, { height }]}
    >
      <View style={tw`items-center self-stretch`}>
        {rail(open, stage > 1)}
        <View
          style={tw.style(
            'h-13 w-13 items-center justify-center rounded-full',
            cleared ? 'bg-brand' : open ? 'bg-gold' : 'bg-muted',
          )}
        >
          <Icon
            name={cleared ? 'checkmark' : open ? 'play' : 'lock-closed'}
            color={cleared ? 'onbrand' : open ? 'night' : 'soft'}
          />
        </View>
        {rail(cleared, stage < STAGES)}
      </View>
      <View
        style={tw.style(
          'flex-1 flex-row items-center gap-2 rounded-2xl border-2 px-3 py-2',
          open && !cleared
            ? 'border-warm bg-warmtint'
            : `border-line ${open ? 'bg-card' : 'bg-page'}`,
        )}
      >
        <View style={tw`flex-1`}>
          <Txt kind="heading" color={open ? 'ink' : 'soft'}>
            {t('explore.stage', { stage })}
          </Txt>
          {boss && (
            <Txt kind="small" color={open ? 'ink' : 'soft'}>
              {boss.name}
            </Txt>
          )}
          {stars === undefined || !open ? (
            <Txt kind="small" color="soft">
              {t(open ? 'explore.yourTurn' : 'explore.locked')}
            </Txt>
          ) : (
            <Stars count={stars} size={20} label={t('common.starsOutOf', { count: stars })} />
          )}
        </View>
        {boss && <Emoji size={40}>{boss.picture}</Emoji>}
      </View>
    </Tap>
  );
}

export function RoadScreen(): ReactElement {
  const t = useWording();
  const { roadStars } = useChild();
  const height = Math.round(ROW_HEIGHT * Math.max(1, useWindowDimensions().fontScale));
  return (
    <Screen
      fixed
      testID="road"
      header={
        <>
          <TopBar title={t('home.modes.road.name')} back={goBack}>
            <ScreenVoice lines={(say) => [say('home.modes.road.name'), say('play.saidRoad')]} />
          </TopBar>
          <Txt color="soft">{t('explore.roadRule')}</Txt>
        </>
      }
    >
      <FlatList
        key={currentStage(roadStars)}
        data={ALL_STAGES}
        keyExtractor={String}
        extraData={roadStars}
        renderItem={({ item }) => <Stage stage={item} roadStars={roadStars} height={height} />}
        getItemLayout={(_, index) => ({ length: height, offset: height * index, index })}
        initialScrollIndex={Math.max(0, currentStage(roadStars) - 3)}
        initialNumToRender={7}
        windowSize={5}
      />
    </Screen>
  );
}
