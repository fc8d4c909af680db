import type { ReactElement } from 'react';

import { WritableContactGate } from '@/components/contacts/WritableContactGate';
import { UrgeFlow } from '@/components/urges/UrgeFlow';
import { urgeStrings } from '@/constants/strings/urges';
import { useSelectedContact } from '@/hooks/useContacts';

export default function NewUrgeRoute(): ReactElement {
  return (
    <WritableContactGate title={urgeStrings.add} contact={useSelectedContact()}>
      {(contact) => <UrgeFlow contact={contact} />}
    </WritableContactGate>
  );
}
