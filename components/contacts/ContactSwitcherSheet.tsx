import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { contactStrings } from '@/constants/strings/contacts';
import { useCanAddContact, useContacts, useIsContactWritable } from '@/hooks/useContacts';
import { openPremiumRoute } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { Contact } from '@/lib/schemas/contact';

import { useContactSummary } from './useContactSummary';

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

  return (
    <Sheet title={contactStrings.list.title} onClose={onClose}>
      <View role="radiogroup" aria-label={contactStrings.list.title}>
        <RowGroup>
          {contacts.map((contact) => (
            <ContactOption
              key={contact.id}
              contact={contact}
              isSelected={contact.id === selectedContact.id}
              onPress={closeAndRun(() =>
                runAction(() => settings.update({ selectedContactId: contact.id })),
              )}
            />
          ))}
        </RowGroup>
      </View>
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

function ContactOption({
  contact,
  ...rowProps
}: {
  contact: Contact;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  return <RadioRow {...rowProps} title={contact.nickname} subtitle={useContactSummary(contact)} />;
}
