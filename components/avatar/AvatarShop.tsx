import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Purse } from '@/components/home/Purse';
import { TopBar } from '@/components/shell/TopBar';
import { Button, Dialog, Options, Pill, Screen, Tap, Txt } from '@/components/ui';
import { SLOTS, type Item, type Slot } from '@/constants/wardrobe';
import { itemsOf, lookOf, owns, priceOf } from '@/domain/rewards/avatar';
import { useChild } from '@/hooks/useChild';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { wearItem } from '@/store/family';
import { Avatar } from './Avatar';

function ItemCard({
  slot,
  item,
  onPress,
}: {
  slot: Slot;
  item: Item;
  onPress: () => void;
}): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const worn = lookOf(child.equipped)[slot] === item;
  const price = priceOf(slot, item);
  return (
    <Tap
      testID={`item-${item}`}
      onPress={onPress}
      style={tw.style(
        'w-32 grow items-center gap-1 rounded-2xl border-2 bg-card p-2',
        worn ? 'border-brand' : 'border-line',
      )}
    >
      <Avatar equipped={{ ...child.equipped, [slot]: item }} size={72} />
      <Txt kind="strong" centered>
        {t(`explore.items.${item}`)}
      </Txt>
      {worn && <Pill tone="good" icon="checkmark" label={t('explore.worn')} />}
      {!worn && owns(child, slot, item) && (
        <Pill tone="info" label={t(price ? 'explore.owned' : 'explore.free')} />
      )}
      {!owns(child, slot, item) && (
        <Pill
          tone="warm"
          icon={price > child.coins ? 'lock-closed' : 'disc'}
          label={String(price)}
          spoken={t('common.coins', { count: price })}
        />
      )}
    </Tap>
  );
}

export function AvatarShop(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const child = useChild();
  const [slot, setSlot] = useState<Slot>('skin');
  const [coveted, setCoveted] = useState<Item>();
  const price = coveted ? priceOf(slot, coveted) : 0;
  const affordable = price <= child.coins;

  function putOn(item: Item): void {
    wearItem(child.id, slot, item);
    setCoveted(undefined);
  }

  return (
    <Screen
      aboveTabs
      header={
        <TopBar title={t('explore.myAvatar')}>
          <Purse coins={child.coins} />
        </TopBar>
      }
    >
      <View style={tw`items-center`}>
        <Avatar equipped={child.equipped} size={128} />
      </View>
      <Options
        bare
        label={t('explore.myAvatar')}
        options={SLOTS.map((value) => ({ value, label: t(`explore.slots.${value}`) }))}
        value={slot}
        onChange={setSlot}
      />
      <View style={tw`flex-row flex-wrap gap-3`}>
        {itemsOf(slot).map((item) => (
          <ItemCard
            key={item}
            slot={slot}
            item={item}
            onPress={() => (owns(child, slot, item) ? putOn(item) : setCoveted(item))}
          />
        ))}
      </View>
      {coveted && (
        <Dialog
          title={t(`explore.items.${coveted}`)}
          body={affordable ? undefined : t('explore.missing', { count: price - child.coins })}
          onDismiss={() => setCoveted(undefined)}
        >
          <View style={tw`items-center`}>
            <Avatar equipped={{ ...child.equipped, [slot]: coveted }} size={140} />
          </View>
          {affordable && (
            <Button
              look="gold"
              label={t('explore.buyFor', { price: t('common.coins', { count: price }) })}
              onPress={() => putOn(coveted)}
            />
          )}
          <Button look="outlined" label={t('common.back')} onPress={() => setCoveted(undefined)} />
        </Dialog>
      )}
    </Screen>
  );
}
