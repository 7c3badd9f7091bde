import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar/Avatar';
import { Crest } from '@/components/shell/Crest';
import { LeftAside } from '@/components/shell/Mishaps';
import { Button, Icon, Notice, Screen, Tap, Txt } from '@/components/ui';
import { nameAmong } from '@/domain/family/names';
import { nextGradeToOffer } from '@/domain/learner/schoolYear';
import { useToday } from '@/hooks/useClock';
import { useWording } from '@/hooks/useWording';
import { APP_TITLE } from '@/lib/identity';
import { openHome, openParentArea } from '@/lib/navigation';
import { useTheme } from '@/lib/theme';
import { chooseChild, useFamily } from '@/store/family';

function enter(childId: string): void {
  chooseChild(childId);
  openHome();
}

export function ProfilePicker(): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const children = useFamily((family) => family.children);
  const today = useToday();
  const gradeToConfirm = children.some((child) => nextGradeToOffer(child, today));
  return (
    <Screen
      footer={
        <Button
          look="outlined"
          icon="lock-closed"
          label={t('home.parents')}
          onPress={openParentArea}
        />
      }
    >
      <View style={tw`grow justify-center gap-3`}>
        <View style={tw`items-center gap-1 py-2`}>
          <Crest size={64} />
          <Txt kind="strong" color="good" centered>
            {APP_TITLE}
          </Txt>
          <Txt kind="title" role="heading" centered>
            {t('home.who')}
          </Txt>
        </View>
        {children.map((child) => (
          <Tap
            key={child.id}
            testID="profile"
            onPress={() => enter(child.id)}
            style={tw`flex-row items-center gap-4 rounded-3xl border-2 border-line bg-card p-3`}
          >
            <Avatar equipped={child.equipped} size={76} />
            <View style={tw`flex-1`}>
              <Txt kind="title">{nameAmong(child, children)}</Txt>
              <Txt color="soft">{child.grade}</Txt>
            </View>
            <Icon name="play-circle" color="brand" size={40} />
          </Tap>
        ))}
        {children.length === 0 && <Notice>{t('home.noChild')}</Notice>}
        {gradeToConfirm && (
          <Txt color="soft" centered>
            {t('safety.newYear')}
          </Txt>
        )}
        <LeftAside />
      </View>
    </Screen>
  );
}
