import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useIsContactWritable, useSelectedContact } from '@/hooks/useContacts';
import type { ContactRecord } from '@/lib/schemas/contact';

import { NoContactState } from './NoContactState';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface WritableContactGateProps {
  /** Header of the screen that is shown in place of the form. */
  title: string;
  contact: ContactRecord | undefined;
  children: (contact: ContactRecord) => ReactNode;
}

/** Renders a form for `contact`, or says why it cannot be changed. */
export function WritableContactGate({
  title,
  contact,
  children,
}: WritableContactGateProps): ReactNode {
  const isWritable = useIsContactWritable(contact?.id ?? '');
  const hasSelectedContact = useSelectedContact() !== undefined;
  if (!contact && hasSelectedContact) return <NotFoundScreen />;
  if (contact && isWritable) return children(contact);
  return (
    <Screen header={<Header title={title} />}>
      {contact ? <ReadOnlyNotice contact={contact} /> : <NoContactState />}
    </Screen>
  );
}
