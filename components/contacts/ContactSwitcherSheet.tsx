import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { contactStrings } from '@/constants/strings/contacts';
import { useCanAddContact, useContacts, useIsContactWritable } from '@/hooks/useContacts';
import { openPremiumRoute } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { Contact } from '@/lib/schemas/contact';

import { ContactRadioGroup } from './ContactRadioGroup';

interface ContactSwitcherSheetProps {
  selectedContact: Contact;
  onClose: () => void;
}

export function ContactSwitcherSheet({
  selectedContact,
  onClose,
}: ContactSwitcherSheetProps): ReactElement {
  const { settings } = useStores();
  const runAction = useRunAction();
  const canAddContact = useCanAddContact();
  const isWritable = useIsContactWritable(selectedContact.id);
  const contacts = useContacts().filter(
    ({ id, archived }) => !archived || id === selectedContact.id,
  );

  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    action();
  };

  function selectContact(selectedContactId: string): void {
    onClose();
    void runAction(() => settings.update({ selectedContactId }));
  }

  return (
    <Sheet title={contactStrings.list.title} onClose={onClose}>
      <ContactRadioGroup contacts={contacts} value={selectedContact.id} onChange={selectContact} />
      <RowGroup>
        {isWritable && (
          <ListRow
            icon="create-outline"
            title={contactStrings.switcher.edit}
            onPress={closeAndRun(() => router.push(`/contacts/${selectedContact.id}`))}
          />
        )}
        <ListRow
          icon="person-add-outline"
          title={contactStrings.add}
          isLocked={!canAddContact}
          onPress={closeAndRun(() => openPremiumRoute('/contacts/new', canAddContact))}
        />
        <ListRow
          icon="people-outline"
          title={contactStrings.switcher.manage}
          onPress={closeAndRun(() => router.push('/contacts'))}
        />
      </RowGroup>
    </Sheet>
  );
}
