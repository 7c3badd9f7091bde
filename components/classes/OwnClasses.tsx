import type { ReactElement } from 'react';
import { ConfirmedButton } from '@/components/parent/ConfirmedButton';
import { Button, Card, LiveText, Notice, Section, Txt } from '@/components/ui';
import { CLASS_SIZE } from '@/domain/duels/classCode';
import { useAction } from '@/hooks/useAccount';
import { useWording } from '@/hooks/useWording';
import { createClass, deleteClass, setClassClosed } from '@/store/accountClasses';
import type { OwnClass } from '@/types/api';
import { failureText } from './failureText';

function OwnClassCard({ code, closed }: OwnClass): ReactElement {
  const t = useWording();
  const closing = useAction(() => setClassClosed(code, !closed));
  const deletion = useAction(() => deleteClass(code));
  const failure = deletion.failure ?? closing.failure;
  return (
    <Card testID="own-class" role="group" aria-label={code}>
      <Txt testID="class-code" kind="title" selectable>
        {code}
      </Txt>
      <LiveText color={closed ? 'soft' : 'good'}>
        {t(closed ? 'classes.ownClasses.closed' : 'classes.ownClasses.open')}
      </LiveText>
      {failure && <Notice tone="bad">{failureText(t, failure)}</Notice>}
      <Button
        look="outlined"
        label={t(closed ? 'classes.ownClasses.reopen' : 'classes.ownClasses.close')}
        busy={closing.busy}
        onPress={() => closing.run()}
      />
      <ConfirmedButton
        look="danger"
        label={t('classes.ownClasses.delete')}
        busy={deletion.busy}
        question={t('classes.ownClasses.deleteTitle', { code })}
        consequence={t('classes.ownClasses.deleteBody')}
        onConfirmed={() => deletion.run()}
      />
    </Card>
  );
}

/** The classes that the account created, and the way to another. Nothing tells who is in them. */
export function OwnClasses({ classes }: { classes: OwnClass[] }): ReactElement {
  const t = useWording();
  const { run, busy, failure } = useAction(createClass);
  return (
    <Section title={t('classes.class.createTitle')}>
      <Txt color="soft">{t('classes.class.createBody', { size: CLASS_SIZE })}</Txt>
      {classes.map((ownClass) => (
        <OwnClassCard key={ownClass.code} {...ownClass} />
      ))}
      {failure && <Notice tone="bad">{failureText(t, failure)}</Notice>}
      <Button
        look="outlined"
        icon="add"
        label={t(classes.length > 0 ? 'classes.class.createAnother' : 'classes.class.create')}
        busy={busy}
        onPress={() => run()}
      />
    </Section>
  );
}
