import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { contactStrings } from '@/constants/strings/contacts';
import { useCanAddContact, useContacts } from '@/hooks/useContacts';
import { openPremiumRoute } from '@/hooks/usePremium';
import type { Contact } from '@/lib/schemas/contact';

import { ContactActionsSheet } from './ContactActionsSheet';
import { DeleteContactSheet } from './DeleteContactSheet';
import { useContactSummary } from './useContactSummary';

export function ContactListScreen(): ReactElement {
  const contacts = useContacts();
  const canAddContact = useCanAddContact();
  const unarchivedContacts = contacts.filter((contact) => !contact.archived);
  const archivedContacts = contacts.filter((contact) => contact.archived);
  return (
    <Screen
      header={<Header title={contactStrings.list.title} />}
      footer={
        <Button
          label={contactStrings.add}
          icon="add"
          onPress={() => openPremiumRoute('/contacts/new', canAddContact)}
        />
      }
    >
      {contacts.length === 0 && <EmptyState icon="people-outline" {...contactStrings.empty} />}
      {unarchivedContacts.length > 0 && <ContactRows contacts={unarchivedContacts} />}
      {archivedContacts.length > 0 && (
        <>
          <SectionHeading title={contactStrings.list.archived} />
          <ContactRows contacts={archivedContacts} />
        </>
      )}
    </Screen>
  );
}

function ContactRows({ contacts }: { contacts: Contact[] }): ReactElement {
  return (
    <RowGroup>
      {contacts.map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
    </RowGroup>
  );
}

function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'actions' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ListRow
        icon={contact.archived ? 'archive-outline' : 'person-outline'}
        title={contact.nickname}
        subtitle={useContactSummary(contact)}
        trailing={<Icon name="ellipsis-horizontal" color="textMuted" />}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ContactActionsSheet
          contact={contact}
          onDelete={() => setOpenSheet('delete')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && <DeleteContactSheet contact={contact} onClose={closeSheet} />}
    </>
  );
}
