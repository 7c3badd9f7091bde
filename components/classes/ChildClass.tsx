import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar/Avatar';
import { CodeDialog } from '@/components/parent/CodePrompt';
import { Button, Card, Field, LiveText, Notice, Txt } from '@/components/ui';
import { classCodeInput, readInput } from '@/domain/duels/classInputs';
import { hasRefusedNickname } from '@/domain/duels/classMember';
import type { Child } from '@/domain/saves';
import { useClassJoin, useLostMembership } from '@/hooks/useClass';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { leaveClass } from '@/store/accountClasses';
import { failureText } from './failureText';

function JoinForm({ child }: { child: Child }): ReactElement {
  const t = useWording();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { run, busy, failure, clear } = useClassJoin(child);
  const code = readInput(classCodeInput, typed);
  const fault = failure ?? (tried && code.fault);

  function type(text: string): void {
    clear();
    setTried(false);
    setTyped(text);
  }

  function submit(): void {
    setTried(true);
    if (!code.fault) run(code.value);
  }

  return (
    <>
      <Field
        label={t('duels.class.code')}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        error={fault ? failureText(t, fault) : undefined}
      />
      <Button label={t('duels.class.join')} busy={busy} onPress={submit} />
    </>
  );
}

function Membership({ child, classCode }: { child: Child; classCode: string }): ReactElement {
  const t = useWording();
  const [leaving, setLeaving] = useState(false);
  const lost = useLostMembership(child.id, classCode);
  return (
    <>
      {lost && <Notice tone="warm">{t('duels.class.lost')}</Notice>}
      {hasRefusedNickname(child) && <Notice tone="warm">{failureText(t, 'rudeNickname')}</Notice>}
      <Button look="outlined" label={t('duels.class.leave')} onPress={() => setLeaving(true)} />
      {leaving && (
        <CodeDialog
          title={t('duels.class.leaveTitle')}
          body={t('duels.class.leaveBody', { name: child.nickname })}
          onPass={() => void leaveClass(child)}
          onCancel={() => setLeaving(false)}
        />
      )}
    </>
  );
}

/** One child, with the way into a class or out of it. */
export function ChildClass({ child }: { child: Child }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { classCode } = child;
  return (
    <Card testID="child-class" role="group" aria-label={child.nickname} style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar equipped={child.equipped} size={48} />
        <View style={tw`flex-1`}>
          <Txt kind="heading">{child.nickname}</Txt>
          <LiveText color={classCode ? 'good' : 'soft'} selectable>
            {t(classCode ? 'duels.class.joined' : 'duels.class.none', {
              grade: child.grade,
              code: classCode ?? '',
            })}
          </LiveText>
        </View>
      </View>
      {classCode ? <Membership child={child} classCode={classCode} /> : <JoinForm child={child} />}
    </Card>
  );
}
