import { useEffect } from 'react';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { goBack } from '@/lib/navigation/goBack';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { Notice } from './Notice';

interface FormFooterProps {
  submitLabel: string;
  onSubmit: () => void;
  status: 'idle' | 'pending' | 'error' | 'success';
  errorMessage?: string;
  hasChanges: boolean;
}

/** Ends a form that fills a screen. It submits, shows a failure, guards unsaved input, and leaves on success. */
export function FormFooter({ submitLabel, onSubmit, status, errorMessage, hasChanges }: FormFooterProps) {
  const isFinished = status === 'success';
  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  return (
    <>
      <ActionBar>
        {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
        <Button label={submitLabel} isLoading={status === 'pending' || isFinished} onPress={onSubmit} />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={hasChanges && !isFinished} />
    </>
  );
}
