import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as v from 'valibot';

import { WritableContactGate } from '@/components/contacts/WritableContactGate';
import { ResetFlow } from '@/components/reset/ResetFlow';
import { resetStrings } from '@/constants/strings/reset';
import { useSelectedContact } from '@/hooks/useContacts';
import { timestampSchema } from '@/lib/schemas/fields';

export default function ResetRoute(): ReactElement {
  const { occurredAt } = useLocalSearchParams();
  return (
    <WritableContactGate title={resetStrings.title} contact={useSelectedContact()}>
      {(contact) => (
        <ResetFlow
          contact={contact}
          occurredAt={v.is(timestampSchema, occurredAt) ? occurredAt : undefined}
        />
      )}
    </WritableContactGate>
  );
}
