import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ContactForm } from '@/components/contacts/ContactForm';
import { WritableContactGate } from '@/components/contacts/WritableContactGate';
import { contactStrings } from '@/constants/strings/contacts';
import { useContacts } from '@/hooks/useContacts';

export default function EditContactRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const contact = useContacts().find((candidate) => candidate.id === id);
  return (
    <WritableContactGate title={contactStrings.form.editTitle} contact={contact}>
      {(writableContact) => <ContactForm contact={writableContact} />}
    </WritableContactGate>
  );
}
