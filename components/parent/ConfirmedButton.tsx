import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '@/components/ui';
import { CodeDialog } from './CodePrompt';

interface ConfirmedButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  question: string;
  consequence: string;
  onConfirmed: () => void;
}

/** A button for what cannot be undone: it says what will happen, and asks for the code. */
export function ConfirmedButton({
  question,
  consequence,
  onConfirmed,
  ...button
}: ConfirmedButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);

  function confirm(): void {
    setAsking(false);
    onConfirmed();
  }

  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <CodeDialog
          title={question}
          body={consequence}
          onPass={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
