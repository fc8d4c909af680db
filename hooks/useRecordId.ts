import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** Returns `existingId`, or a new id that stays fixed, so a retried save cannot add a duplicate. */
export function useRecordId(existingId?: string): string {
  const [recordId] = useState(() => existingId ?? randomUUID());
  return recordId;
}
