import type { ReactElement } from 'react';

import { WritableContactGate } from '@/components/contacts/WritableContactGate';
import { RedFlagForm } from '@/components/redFlags/RedFlagForm';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { useSelectedContact } from '@/hooks/useContacts';

export default function NewRedFlagRoute(): ReactElement {
  return (
    <WritableContactGate title={redFlagStrings.add} contact={useSelectedContact()}>
      {(contact) => <RedFlagForm contact={contact} />}
    </WritableContactGate>
  );
}
