import { useState, type ReactElement } from 'react';

import { urgeStrings } from '@/constants/strings/urges';
import { navigateBack } from '@/hooks/navigation';
import { useStores } from '@/hooks/useStores';
import type { ContactRecord } from '@/lib/schemas/contact';
import type { Urge, UrgeInput } from '@/lib/schemas/urge';
import type { Timestamp } from '@/lib/time';
import { shouldOfferReset } from '@/lib/urges';

import { ResetOffer } from './ResetOffer';
import { UrgeForm } from './UrgeForm';

/** Edits `entry`, or logs a new urge without one. An urge that ended in contact offers a reset. */
export function UrgeFlow({
  contact,
  entry,
}: {
  contact: ContactRecord;
  entry?: Urge;
}): ReactElement {
  const { toasts } = useStores();
  const [contactedAt, setContactedAt] = useState<Timestamp>();

  function finishSave(input: UrgeInput): void {
    if (shouldOfferReset(contact, input, entry)) return setContactedAt(input.occurredAt);
    toasts.show({ message: urgeStrings.form.saved });
    navigateBack();
  }

  return contactedAt ? (
    <ResetOffer occurredAt={contactedAt} />
  ) : (
    <UrgeForm contact={contact} urge={entry} onSaved={finishSave} />
  );
}
