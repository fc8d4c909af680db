import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { contactStrings } from '@/constants/strings/contacts';
import { useContacts } from '@/hooks/useContacts';

/** Shown in place of per-contact content when every contact is archived or deleted. */
export function NoContactState(): ReactElement {
  const hasArchivedContacts = useContacts().length > 0;
  return (
    <EmptyState icon="boat-outline" {...contactStrings.empty}>
      <Button label={contactStrings.add} icon="add" onPress={() => router.push('/contacts/new')} />
      {hasArchivedContacts && (
        <Button
          label={contactStrings.switcher.manage}
          variant="text"
          onPress={() => router.push('/contacts')}
        />
      )}
    </EmptyState>
  );
}
