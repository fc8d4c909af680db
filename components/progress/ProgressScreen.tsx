import type { ReactElement } from 'react';

import { OptionalContactSwitcher } from '@/components/contacts/ContactSwitcher';
import { NoContactState } from '@/components/contacts/NoContactState';
import { MilestonesView } from '@/components/milestones/MilestonesView';
import { TabScreen } from '@/components/shell/TabScreen';
import { useSelectedContact } from '@/hooks/useContacts';

export function ProgressScreen(): ReactElement {
  const contact = useSelectedContact();
  return (
    <TabScreen tab="progress">
      {contact && <OptionalContactSwitcher contact={contact} />}
      {contact ? <MilestonesView contact={contact} /> : <NoContactState />}
    </TabScreen>
  );
}
