import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { contactStrings } from '@/constants/strings/contacts';
import { navigateHome } from '@/hooks/navigation';
import { useCanAddContact, useIsContactWritable } from '@/hooks/useContacts';
import { openPaywall } from '@/hooks/usePremium';
import { useRunAction } from '@/hooks/useRunAction';
import { useStores } from '@/hooks/useStores';
import type { Contact } from '@/lib/schemas/contact';

interface ContactActionsSheetProps {
  contact: Contact;
  onDelete: () => void;
  onClose: () => void;
}

export function ContactActionsSheet({
  contact,
  onDelete,
  onClose,
}: ContactActionsSheetProps): ReactElement {
  const strings = contactStrings.actions;
  const { contacts, settings } = useStores();
  const runAction = useRunAction();
  const isWritable = useIsContactWritable(contact.id);
  const canUnarchive = useCanAddContact();

  async function showContact(): Promise<void> {
    onClose();
    if (await runAction(() => settings.update({ selectedContactId: contact.id }))) navigateHome();
  }

  function editContact(): void {
    onClose();
    router.push(`/contacts/${contact.id}`);
  }

  function archiveContact(): void {
    onClose();
    void runAction(() => contacts.setArchived(contact.id, true), { message: strings.archived });
  }

  function unarchiveContact(): void {
    onClose();
    if (canUnarchive)
      void runAction(() => contacts.setArchived(contact.id, false), {
        message: strings.unarchived,
      });
    else openPaywall();
  }

  return (
    <Sheet title={contact.nickname} onClose={onClose}>
      <RowGroup>
        <ListRow icon="home-outline" title={strings.show} onPress={showContact} />
        {isWritable && <ListRow icon="create-outline" title={strings.edit} onPress={editContact} />}
        {contact.archived ? (
          <ListRow
            icon="archive-outline"
            title={strings.unarchive}
            isLocked={!canUnarchive}
            onPress={unarchiveContact}
          />
        ) : (
          <ListRow
            icon="archive-outline"
            title={strings.archive}
            subtitle={strings.archiveHint}
            onPress={archiveContact}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="error"
          titleColor="error"
          title={strings.delete}
          onPress={onDelete}
        />
      </RowGroup>
    </Sheet>
  );
}
