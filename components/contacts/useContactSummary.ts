import { formatCount } from '@/constants/strings/common';
import { contactStrings } from '@/constants/strings/contacts';
import { useIsContactChoicePending, useIsContactWritable } from '@/hooks/useContacts';
import { useCurrentTimeSelector } from '@/hooks/useCurrentTime';
import { getElapsedTime } from '@/lib/periods';
import type { Contact } from '@/lib/schemas/contact';

/** Returns a line such as "Ex · 23 days". */
export function useContactSummary(contact: Contact): string {
  const dayCount = useCurrentTimeSelector((now) => getElapsedTime(contact.startAt, now).days);
  const isWritable = useIsContactWritable(contact.id);
  const isChoicePending = useIsContactChoicePending();
  return [
    contactStrings.relationships[contact.relationship],
    formatCount(dayCount, 'day'),
    !isWritable && !isChoicePending && contactStrings.list.readOnly,
  ]
    .filter(Boolean)
    .join(' · ');
}
