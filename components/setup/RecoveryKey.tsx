import type { ReactElement } from 'react';
import { Card, Message, Txt } from '@/components/ui';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/lib/theme';

export function RecoveryKey({ value }: { value: string }): ReactElement {
  const { tw } = useTheme();
  const t = useWording();
  return (
    <Message picture="🔑" title={t('setup.keyTitle')} body={t('setup.keyBody')}>
      <Card tone="warm" style={tw`self-stretch px-2`}>
        <Txt kind="title" centered selectable testID="recovery-key">
          {value}
        </Txt>
      </Card>
    </Message>
  );
}
