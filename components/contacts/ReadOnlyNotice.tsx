import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { contactStrings } from '@/constants/strings/contacts';
import { useIsContactWritable } from '@/hooks/useContacts';
import type { Contact } from '@/lib/schemas/contact';

/** Says why `contact` is read-only. Renders nothing for a writable contact. */
export function ReadOnlyNotice({ contact }: { contact: Contact }): ReactElement | null {
  const { title, archived, overLimit } = contactStrings.readOnly;
  if (useIsContactWritable(contact.id)) return null;
  return (
    <Notice icon="eye-outline" title={title} message={contact.archived ? archived : overLimit} />
  );
}
