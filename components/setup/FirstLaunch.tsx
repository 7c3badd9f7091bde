import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Crest } from '@/components/shell/Crest';
import { LeftAside } from '@/components/shell/Mishaps';
import { Button, Screen, StepDots, Txt } from '@/components/ui';
import type { Profile } from '@/domain/family/child';
import { switchLanguage, useLanguage, useWording } from '@/hooks/useWording';
import { APP_TITLE } from '@/lib/identity';
import { backToHome } from '@/lib/navigation';
import { newRecoveryKey } from '@/lib/secrets';
import { useTheme } from '@/lib/theme';
import { addChild, chooseChild, useFamily } from '@/store/family';
import { installDevice } from '@/store/parent';
import { NewCode } from './NewCode';
import { ProfileForm } from './ProfileForm';
import { RecoveryKey } from './RecoveryKey';

/** Code, recovery key, first child. Children already exist only when the device's own save could not be read. */
export function FirstLaunch(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const language = useLanguage();
  const hasChildren = useFamily((family) => family.children.length > 0);
  const [recoveryKey] = useState(newRecoveryKey);
  const [code, setCode] = useState<string>();
  const [keyNoted, setKeyNoted] = useState(false);

  async function finish(profile?: Profile): Promise<void> {
    await installDevice(code!, recoveryKey, language);
    const child = profile && addChild(profile);
    if (!child) return;
    chooseChild(child.id);
    backToHome();
  }

  const total = hasChildren ? 2 : 3;
  const dots = (step: number): ReactElement => (
    <View style={tw`py-3`}>
      <StepDots step={step} total={total} label={t('common.step', { step, total })} />
    </View>
  );

  if (!code) {
    return (
      <Screen header={dots(1)}>
        <LeftAside />
        <View style={tw`items-center gap-2 pb-2`}>
          <Crest size={72} />
          <Txt kind="heading" color="good" centered>
            {APP_TITLE}
          </Txt>
        </View>
        <NewCode onChosen={setCode} />
        <Button
          look="plain"
          icon="language"
          label={t('setup.otherLanguage')}
          onPress={() => switchLanguage(language)}
          style={tw`mt-auto`}
        />
      </Screen>
    );
  }
  if (!keyNoted) {
    return (
      <Screen
        header={dots(2)}
        footer={
          <Button
            label={t('setup.keyNoted')}
            onPress={() => (hasChildren ? finish() : setKeyNoted(true))}
          />
        }
      >
        <RecoveryKey value={recoveryKey} />
      </Screen>
    );
  }
  return (
    <ProfileForm
      above={dots(3)}
      title={t('setup.childTitle')}
      onBack={() => setKeyNoted(false)}
      submitLabel={t('setup.start')}
      onSubmit={finish}
    />
  );
}
