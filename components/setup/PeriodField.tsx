import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Marked, Options, Txt } from '@/components/ui';
import { openNotions } from '@/domain/learner/openNotions';
import { periodOf } from '@/domain/learner/schoolYear';
import type { Learner } from '@/domain/saves';
import { useBank } from '@/hooks/useLoaded';
import { useWording } from '@/hooks/useWording';
import { PERIODS, type Grade, type Period } from '@/types/content';

interface PeriodFieldProps {
  grade: Grade;
  /** The child as the form would save them. */
  learner: Learner;
  today: string;
  onChange: (period: Period) => void;
}

/** Says where the child is in the year and what that opens. It comes from the date, so it asks nothing. */
export function PeriodField({ grade, learner, today, onChange }: PeriodFieldProps): ReactElement {
  const t = useWording();
  const [changing, setChanging] = useState(false);
  const notions = useBank(grade)?.notions ?? [];
  const period = periodOf(learner, today);
  const open = openNotions(learner, notions, today);
  const counts = { count: open.length, total: notions.length };

  return (
    <Card testID="period">
      <Txt kind="strong">{t(`year.form.programme.${period}`)}</Txt>
      {notions.length > 0 && (
        <Txt color="soft">
          {t(open.length < notions.length ? 'year.form.someOpen' : 'year.form.allOpen', counts)}
        </Txt>
      )}
      {changing ? (
        <>
          <Options
            stacked
            label={t('year.form.period')}
            options={PERIODS.map((value) => ({ value, label: t(`year.form.periods.${value}`) }))}
            value={period}
            onChange={onChange}
          />
          <Txt kind="strong">{t('year.form.thisPeriod')}</Txt>
          <View role="list">
            {notions
              .filter((notion) => notion.period === period)
              .map((notion) => {
                const { title } = notion;
                const isOpen = open.includes(notion);
                return (
                  <Marked
                    key={notion.id}
                    role="listitem"
                    color={isOpen ? 'ink' : 'soft'}
                  >{`• ${isOpen ? title : t('year.form.soon', { notion: title })}`}</Marked>
                );
              })}
          </View>
        </>
      ) : (
        <Button look="plain" label={t('year.form.change')} onPress={() => setChanging(true)} />
      )}
    </Card>
  );
}
