import { useState, type ReactElement, type ReactNode } from 'react';
import { TopBar } from '@/components/shell/TopBar';
import { Button, Dialog, Field, Notice, Options, Screen, Toggle } from '@/components/ui';
import type { Profile } from '@/domain/family/child';
import { NICKNAME_LIMIT, nicknameFault } from '@/domain/family/nickname';
import { useGuardedBack } from '@/hooks/useGuardedBack';
import { useWording } from '@/hooks/useWording';
import { GRADES } from '@/types/content';

interface ProfileFormProps {
  /** Shown over the title. */
  above?: ReactNode;
  title: string;
  onBack: () => void;
  initial?: Profile;
  submitLabel: string;
  onSubmit: (profile: Profile) => void;
  children?: ReactNode;
}

export function ProfileForm({
  above,
  title,
  onBack,
  initial,
  submitLabel,
  onSubmit,
  children,
}: ProfileFormProps): ReactElement {
  const t = useWording();
  const [nickname, setNickname] = useState(initial?.nickname ?? '');
  const [grade, setGrade] = useState(initial?.grade);
  const [crown, setCrown] = useState(initial?.crown);
  const [easyReading, setEasyReading] = useState(initial?.easyReading ?? false);
  const [tried, setTried] = useState(false);
  const [sent, setSent] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const fault = nicknameFault(nickname);
  const edited =
    nickname !== (initial?.nickname ?? '') ||
    grade !== initial?.grade ||
    crown !== initial?.crown ||
    easyReading !== !!initial?.easyReading;
  const askFirst = edited ? () => setLeaving(true) : undefined;
  useGuardedBack(askFirst);

  function submit(): void {
    setTried(true);
    if (fault || !grade || !crown || sent) return;
    setSent(true);
    onSubmit({ nickname, grade, crown, easyReading });
  }

  return (
    <Screen
      header={
        <>
          {above}
          <TopBar title={title} back={askFirst ?? onBack} />
        </>
      }
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      <Field
        label={t('setup.nickname')}
        value={nickname}
        onChangeText={setNickname}
        autoCapitalize="words"
        autoComplete="off"
        error={
          fault && (tried || fault === 'tooLong')
            ? t(`setup.${fault}`, { count: NICKNAME_LIMIT })
            : undefined
        }
      />
      <Options
        label={t('setup.grade')}
        options={GRADES.map((value) => ({ value, label: value }))}
        value={grade}
        onChange={setGrade}
        error={tried && !grade ? t('setup.gradeMissing') : undefined}
      />
      <Options
        label={t('setup.crown')}
        options={(['queen', 'king'] as const).map((value) => ({
          value,
          label: t(`setup.${value}`),
        }))}
        value={crown}
        onChange={setCrown}
        error={tried && !crown ? t('setup.crownMissing') : undefined}
      />
      <Toggle
        label={t('setup.easyReading')}
        detail={t('setup.easyReadingBody')}
        value={easyReading}
        onChange={setEasyReading}
      />
      {initial && grade !== initial.grade && <Notice>{t('parent.gradeChange')}</Notice>}
      {grade === 'CP' && <Notice>{t('setup.beginner')}</Notice>}
      {children}
      {leaving && (
        <Dialog title={t('setup.unsaved')} onDismiss={() => setLeaving(false)}>
          <Button label={t('setup.keepEditing')} onPress={() => setLeaving(false)} />
          <Button look="danger" label={t('setup.discard')} onPress={onBack} />
        </Dialog>
      )}
    </Screen>
  );
}
