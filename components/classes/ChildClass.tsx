import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar/Avatar';
import { ConfirmedButton } from '@/components/parent/ConfirmedButton';
import { tell } from '@/components/shell/toast';
import { Button, Card, Field, LiveText, Notice, Txt } from '@/components/ui';
import { classCodeInput, readInput } from '@/domain/duels/classInputs';
import { nicknameErrorOf } from '@/domain/duels/classMember';
import type { Child } from '@/domain/saves';
import { useAction } from '@/hooks/useAccount';
import { useClassJoin } from '@/hooks/useClass';
import { useChildName } from '@/hooks/useChildName';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { leaveClass } from '@/store/accountClasses';
import { failureText } from './failureText';

interface ChildClassProps {
  child: Child;
  /** The account has no such member in the class that the device remembers. */
  lost: boolean;
}

function JoinForm({ child }: { child: Child }): ReactElement {
  const t = useWording();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const { run, busy, failure, clear } = useClassJoin(child);
  const code = readInput(classCodeInput, typed);
  const problem = failure ?? (tried && code.errorCode);

  function type(text: string): void {
    clear();
    setTried(false);
    setTyped(text);
  }

  function submit(): void {
    setTried(true);
    if (!code.errorCode) run(code.value);
  }

  return (
    <>
      <Field
        label={t('classes.class.code')}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        autoCapitalize="characters"
        autoComplete="off"
        error={problem ? failureText(t, problem) : undefined}
      />
      <Button label={t('classes.class.join')} busy={busy} onPress={submit} />
    </>
  );
}

function Membership({
  child,
  classCode,
  lost,
}: ChildClassProps & { classCode: string }): ReactElement {
  const t = useWording();
  const name = useChildName(child);
  const nicknameError = nicknameErrorOf(child);
  const { run: leave } = useAction(async () => {
    if (!(await leaveClass(child.id, classCode))) tell('error', t('classes.removal.unconfirmed'));
  });

  return (
    <>
      {lost && <Notice tone="warm">{t('classes.class.lost')}</Notice>}
      {nicknameError && <Notice tone="warm">{failureText(t, nicknameError)}</Notice>}
      <ConfirmedButton
        look="outlined"
        label={t('classes.class.leave')}
        question={t('classes.class.leaveTitle')}
        consequence={t('classes.class.leaveBody', { name })}
        onConfirmed={() => leave()}
      />
    </>
  );
}

/** One child, with the way into a class or out of it. */
export function ChildClass({ child, lost }: ChildClassProps): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const name = useChildName(child);
  const { classCode } = child;
  return (
    <Card testID="child-class" role="group" aria-label={name} style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <Avatar equipped={child.equipped} size={48} />
        <View style={tw`flex-1`}>
          <Txt kind="heading">{name}</Txt>
          <LiveText color={classCode ? 'good' : 'soft'} selectable>
            {t(classCode ? 'classes.class.joined' : 'classes.class.none', {
              grade: child.grade,
              code: classCode ?? '',
            })}
          </LiveText>
        </View>
      </View>
      {classCode ? (
        <Membership child={child} classCode={classCode} lost={lost} />
      ) : (
        <JoinForm child={child} />
      )}
    </Card>
  );
}
