import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { contactStrings } from '@/constants/strings/contacts';
import { useContactRecordCount } from '@/hooks/useContactRecordCount';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { Contact } from '@/lib/schemas/contact';
import { deleteContact } from '@/store/deleteContact';

export function DeleteContactSheet({
  contact,
  onClose,
}: {
  contact: Contact;
  onClose: () => void;
}): ReactElement {
  const strings = contactStrings.actions;
  const stores = useStores();
  const runAction = useRunAction();
  const urgeCount = useContactRecordCount(stores.urges, contact.id);
  const redFlagCount = useContactRecordCount(stores.redFlags, contact.id);
  return (
    <ConfirmSheet
      title={strings.deleteTitle(contact.nickname)}
      message={strings.deleteMessage(urgeCount, redFlagCount)}
      confirmLabel={strings.delete}
      isDestructive
      onConfirm={() =>
        runAction(() => deleteContact(stores, contact.id), { message: strings.deleted })
      }
      onClose={onClose}
    />
  );
}
