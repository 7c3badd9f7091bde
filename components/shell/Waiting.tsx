import type { ReactElement } from 'react';
import { Spinner } from '@/components/ui';
import { useWording } from '@/hooks/useWording';

export const Waiting = (): ReactElement => <Spinner label={useWording()('common.loading')} />;
