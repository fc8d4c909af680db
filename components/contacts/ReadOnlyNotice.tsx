import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { contactStrings } from '@/constants/strings/contacts';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { useIsContactChoicePending, useIsContactWritable } from '@/hooks/useContacts';
import type { Contact } from '@/lib/schemas/contact';

import { ActiveContactSheet } from './ActiveContactSheet';

/** Says why `contact` is read-only. Renders nothing for a writable contact. */
export function ReadOnlyNotice({ contact }: { contact: Contact }): ReactElement | null {
  const { title, archived, overLimit } = contactStrings.readOnly;
  const isChoicePending = useIsContactChoicePending();
  const [isChoosing, setIsChoosing] = useState(false);
  if (useIsContactWritable(contact.id)) return null;
  return (
    <Notice icon="eye-outline" title={title} message={contact.archived ? archived : overLimit}>
      {isChoicePending && (
        <Button
          label={subscriptionStrings.contactChoice.open}
          isSmall
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && <ActiveContactSheet onClose={() => setIsChoosing(false)} />}
    </Notice>
  );
}
