import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TopBar } from '@/components/shell/TopBar';
import { tell } from '@/components/shell/toast';
import { Button, Card, Dialog, Emoji, Message, Pill, Screen, Txt } from '@/components/ui';
import { POSTERS } from '@/constants/posters';
import { distinctAds } from '@/domain/family/adLog';
import type { ShownAd } from '@/domain/saves';
import { useShownAds } from '@/hooks/useShownAds';
import { useLanguage, useWording } from '@/hooks/useWording';
import { backToParentHome } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { spellDate, spellTime, withNoBreaks } from '@/lib/wording';
import { reportAd } from '@/store/adLog';

/** A day of three children's ads. */
const MOST_LISTED = 36;

function AdCard({ ad }: { ad: ShownAd }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const language = useLanguage();
  const [step, setStep] = useState<'asking' | 'sending'>();
  const poster = POSTERS.find(({ id }) => id === ad.id);
  const title = withNoBreaks(ad.title ?? t('ads.label'));
  const shownAt = new Date(ad.shownAt);

  async function send(): Promise<void> {
    setStep('sending');
    if (!(await reportAd(ad.id))) tell('error', t('ads.reportFailed'));
    setStep(undefined);
  }

  return (
    <Card testID="shown-ad">
      <View style={tw`flex-row items-center gap-3`}>
        <Emoji size={36}>{poster?.picture ?? '📣'}</Emoji>
        <View style={tw`flex-1`}>
          <Txt kind="heading" french={!!poster}>
            {title}
          </Txt>
          <Txt kind="small" color="soft">
            {t('ads.shownAt', {
              date: spellDate(shownAt, language, {}),
              time: spellTime(shownAt, language),
            })}
          </Txt>
        </View>
      </View>
      {poster && <Txt french>{withNoBreaks(poster.body)}</Txt>}
      <View style={tw`flex-row justify-end`}>
        {ad.reported ? (
          <Pill tone="warm" icon="flag" label={t('ads.reported')} />
        ) : (
          <Button
            look="plain"
            icon="flag-outline"
            label={t('ads.report')}
            aria-label={t('ads.reportOne', { title })}
            busy={step === 'sending'}
            onPress={() => setStep('asking')}
            style={tw`min-h-12 px-2`}
          />
        )}
      </View>
      {step === 'asking' && (
        <Dialog title={t('ads.reportTitle')} body={title} onDismiss={() => setStep(undefined)}>
          <Button testID="send-report" label={t('ads.report')} onPress={send} />
          <Button look="outlined" label={t('common.cancel')} onPress={() => setStep(undefined)} />
        </Dialog>
      )}
    </Card>
  );
}

/** The ads last shown, each of which the parent can report. */
export function ShownAdsScreen(): ReactElement {
  const t = useWording();
  const ads = distinctAds(useShownAds()).slice(0, MOST_LISTED);
  return (
    <Screen testID="shown-ads" header={<TopBar title={t('ads.title')} back={backToParentHome} />}>
      {ads.length === 0 ? (
        <Message picture="📣" title={t('ads.none')} body={t('ads.noneBody')} />
      ) : (
        <Txt color="soft">{t('ads.about')}</Txt>
      )}
      {ads.map((ad) => (
        <AdCard key={ad.id} ad={ad} />
      ))}
    </Screen>
  );
}
