import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useContacts, useIsContactChoicePending } from '@/hooks/useContacts';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';

import { ContactRadioGroup } from './ContactRadioGroup';

/** Asks which of several contacts stays writable on the free tier. */
export function ActiveContactSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { title, message, confirm } = subscriptionStrings.contactChoice;
  const { settings } = useStores();
  const runAction = useRunAction();
  const contacts = useContacts().filter((contact) => !contact.archived);
  const [contactId, setContactId] = useState<string>();

  function saveChoice(): void {
    onClose();
    void runAction(() =>
      settings.update({ activeContactId: contactId, selectedContactId: contactId }),
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <ContactRadioGroup contacts={contacts} value={contactId} onChange={setContactId} />
      <Button label={confirm} isDisabled={contactId === undefined} onPress={saveChoice} />
    </Sheet>
  );
}

/** Opens the sheet each time its screen gains focus, until the choice is made. */
export function ActiveContactPrompt(): ReactElement | null {
  const isFocused = useIsFocused();
  return useIsContactChoicePending() && isFocused ? <DismissibleSheet /> : null;
}

// Dismissible so that Safety stays reachable.
function DismissibleSheet(): ReactElement | null {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen ? <ActiveContactSheet onClose={() => setIsOpen(false)} /> : null;
}
