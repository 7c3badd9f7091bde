import type { ReactElement } from 'react';
import { Button, Card, Notice, Section, Txt } from '@/components/ui';
import { CLASS_SIZE } from '@/domain/duels/classCode';
import { useClassCreation } from '@/hooks/useClass';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';
import { failureText } from './failureText';

/** `isGone` tells whether a class has since been deleted, so that its code is no longer offered. */
export function NewClass({ isGone }: { isGone: (code: string) => boolean }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  const { run, busy, result: code, failure } = useClassCreation();
  return (
    <Section title={t('classes.class.createTitle')}>
      <Txt color="soft">{t('classes.class.createBody', { size: CLASS_SIZE })}</Txt>
      {code && !isGone(code) && (
        <Card tone="good" role="status">
          <Txt
            testID="class-code"
            kind="score"
            color="good"
            centered
            selectable
            maxFontSizeMultiplier={1}
            style={tw`text-4xl`}
          >
            {code}
          </Txt>
          <Txt centered>{t('classes.class.created')}</Txt>
        </Card>
      )}
      {failure && <Notice tone="bad">{failureText(t, failure)}</Notice>}
      <Button
        look="outlined"
        icon="add"
        label={t(code ? 'classes.class.createAnother' : 'classes.class.create')}
        busy={busy}
        onPress={() => run()}
      />
    </Section>
  );
}
