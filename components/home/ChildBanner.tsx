import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar/Avatar';
import { Meter, Pill, Tap, Txt } from '@/components/ui';
import { rankOf, rankProgress } from '@/domain/rewards/rewards';
import { streakOn } from '@/domain/rewards/streak';
import { useChild } from '@/hooks/useChild';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { openAvatarShop } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { Purse } from './Purse';
import { rankNameKey } from './rankName';

export function ChildBanner(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const streak = streakOn(child, useToday());
  const rank = rankOf(child.xp);
  return (
    <View style={tw`gap-3 pt-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Tap aria-label={t('explore.myAvatar')} onPress={openAvatarShop}>
          <Avatar equipped={child.equipped} size={68} />
        </Tap>
        <View style={tw`flex-1 gap-1`}>
          <Txt kind="title" role="heading">
            {t('home.hello', { name: child.nickname })}
          </Txt>
          <Txt color="soft">
            {t('home.rank', { rank, name: t(rankNameKey(child.crown, rank)) })}
          </Txt>
          <Meter value={rankProgress(child.xp)} label={t('home.rankProgress')} />
        </View>
      </View>
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Pill
          testID="streak"
          tone="bad"
          icon="flame"
          label={t('common.days', { count: streak })}
          spoken={t('home.streak', { count: streak })}
        />
        <Purse coins={child.coins} />
        <Pill
          tone="good"
          icon="star"
          label={String(child.stars)}
          spoken={t('common.stars', { count: child.stars })}
        />
      </View>
    </View>
  );
}
