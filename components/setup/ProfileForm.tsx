import { useState, type ReactElement, type ReactNode } from 'react';
import { TopBar } from '@/components/shell/TopBar';
import { Button, Card, Dialog, Field, Notice, Options, Screen, Toggle, Txt } from '@/components/ui';
import { learnerFrom, type Profile } from '@/domain/family/child';
import { isAwaitingSchool, mayAwaitSchool } from '@/domain/family/firstSeptember';
import { NICKNAME_LIMIT, nicknameFault } from '@/domain/family/nickname';
import { isSummer } from '@/domain/learner/schoolYear';
import type { Child } from '@/domain/saves';
import { useToday } from '@/hooks/useClock';
import { useGuardedBack } from '@/hooks/useGuardedBack';
import { useWording } from '@/hooks/useWording';
import { GRADES, type Grade, type Period } from '@/types/content';
import { GradeChange } from './GradeChange';
import { PeriodField } from './PeriodField';

interface ProfileFormProps {
  /** Shown over the title. */
  above?: ReactNode;
  title: string;
  onBack: () => void;
  initial?: Child;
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
  const today = useToday();
  const [nickname, setNickname] = useState(initial?.nickname ?? '');
  const [grade, setGrade] = useState(initial?.grade);
  const [period, setPeriod] = useState<Period>();
  const wasAwaiting = !!initial && isAwaitingSchool(initial.learner, today);
  const [startsCp, setStartsCp] = useState(wasAwaiting);
  const [crown, setCrown] = useState(initial?.crown);
  const [easyReading, setEasyReading] = useState(initial?.easyReading ?? false);
  const [tried, setTried] = useState(false);
  const [sent, setSent] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const fault = nicknameFault(nickname);
  const awaitsSchool = startsCp && mayAwaitSchool(grade, today);
  const placement = { date: today, period: awaitsSchool ? undefined : period, awaitsSchool };
  const edited =
    nickname !== (initial?.nickname ?? '') ||
    grade !== initial?.grade ||
    period !== undefined ||
    startsCp !== wasAwaiting ||
    crown !== initial?.crown ||
    easyReading !== !!initial?.easyReading;
  const askFirst = edited ? () => setLeaving(true) : undefined;
  useGuardedBack(askFirst);

  function chooseGrade(chosen: Grade): void {
    if (chosen !== grade) setPeriod(undefined);
    setGrade(chosen);
  }

  function submit(): void {
    setTried(true);
    if (fault || !grade || !crown || sent) return;
    setSent(true);
    onSubmit({ nickname, grade, crown, easyReading, placement });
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
        label={t(isSummer(today) && !awaitsSchool ? 'year.form.gradeFinished' : 'setup.grade')}
        options={GRADES.map((value) => ({ value, label: value }))}
        value={grade}
        onChange={chooseGrade}
        error={tried && !grade ? t('setup.gradeMissing') : undefined}
      />
      {mayAwaitSchool(grade, today) && (
        <Toggle
          label={t('year.form.startsCp')}
          detail={t('year.form.startsCpBody')}
          value={startsCp}
          onChange={setStartsCp}
        />
      )}
      {isSummer(today) && !awaitsSchool && grade !== GRADES[GRADES.length - 1] && (
        <Txt color="soft">{t('year.form.summer')}</Txt>
      )}
      {initial && grade && grade !== initial.grade && (
        <Card tone="info">
          <GradeChange child={initial} grade={grade} />
        </Card>
      )}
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
      {grade && !awaitsSchool && (
        <PeriodField
          grade={grade}
          learner={learnerFrom({ grade, placement }, initial)}
          today={today}
          onChange={setPeriod}
        />
      )}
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
