import type { ReactElement, ReactNode } from 'react';

import type { FormControls } from '@/hooks/useForm';

import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ErrorText } from './Field';
import { Header } from './Header';
import { Screen } from './Screen';

export interface FormScreenProps {
  title: string;
  submitLabel: string;
  form: FormControls;
  /** Controls at the end of the header. */
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** A screen with a pinned submit button, which asks before unsaved changes are discarded. */
export function FormScreen({
  title,
  submitLabel,
  form,
  headerAccessory,
  children,
}: FormScreenProps): ReactElement {
  return (
    <Screen
      header={
        <Header title={title} leftAction="close">
          {headerAccessory}
        </Header>
      }
      footer={
        <>
          {form.submitError && <ErrorText message={form.submitError} />}
          <Button label={submitLabel} isBusy={form.isSaving} onPress={form.submit} />
        </>
      }
    >
      {children}
      <DiscardGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
