import { useState, type ReactElement } from 'react';

import { useRecordId } from '@/hooks/useRecordId';
import type { ContactRecord } from '@/lib/schemas/contact';
import type { Timestamp } from '@/lib/time';

import { ResetConfirmation } from './ResetConfirmation';
import { ResetForm } from './ResetForm';

interface ResetFlowProps {
  contact: ContactRecord;
  /** Prefills the time, such as with that of an urge that ended in contact. */
  occurredAt?: Timestamp;
}

export function ResetFlow({ contact, occurredAt }: ResetFlowProps): ReactElement {
  const relapseId = useRecordId();
  const [isSaved, setIsSaved] = useState(false);
  return isSaved ? (
    <ResetConfirmation contact={contact} relapseId={relapseId} />
  ) : (
    <ResetForm
      contact={contact}
      relapseId={relapseId}
      occurredAt={occurredAt}
      onSaved={() => setIsSaved(true)}
    />
  );
}
