import type { ComponentProps, ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useAtLimit } from '@/hooks/useAtLimit';
import { useWording } from '@/hooks/useWording';

type PractiseButtonProps = Omit<ComponentProps<typeof Button>, 'label' | 'icon'>;

/** « M’entraîner ». At the daily limit it says so, rather than lead the child through an ad to a refusal. */
export function PractiseButton(props: PractiseButtonProps): ReactElement {
  const t = useWording();
  if (useAtLimit())
    return <Button testID={props.testID} disabled icon="moon" label={t('play.practiseTomorrow')} />;
  return <Button icon="barbell" label={t('play.practise')} {...props} />;
}
