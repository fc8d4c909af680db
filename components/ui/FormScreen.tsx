import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement, type ReactNode } from 'react';

import { formStrings } from '@/constants/strings/forms';
import type { FormControls } from '@/hooks/useForm';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ErrorText } from './Field';
import { Header } from './Header';
import { Screen } from './Screen';

interface FormScreenProps {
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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(form.hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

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
      {blockedAction && (
        <ConfirmSheet
          {...formStrings.discard}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
