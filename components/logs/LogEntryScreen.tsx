import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import { ReadOnlyNotice } from '@/components/contacts/ReadOnlyNotice';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { CollectionScreenGate } from '@/components/ui/CollectionScreenGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useIsContactWritable, useSelectedContact } from '@/hooks/useContacts';
import type { ContactRecord } from '@/lib/schemas/contact';
import type { LogEntry } from '@/lib/sortedLog';
import type { CollectionStore } from '@/store/collectionStore';

interface LogEntryScreenProps<T extends LogEntry> {
  store: CollectionStore<T>;
  /** Header of the loading and read-only states. */
  title: string;
  Form: ComponentType<{ contact: ContactRecord; entry: T }>;
  Details: ComponentType<{ entry: T }>;
}

/** Opens the route's entry of the selected contact in `Form`, or in `Details` when read-only. */
export function LogEntryScreen<T extends LogEntry>(props: LogEntryScreenProps<T>): ReactElement {
  return (
    <CollectionScreenGate store={props.store} title={props.title}>
      <LoadedEntryScreen {...props} />
    </CollectionScreenGate>
  );
}

function LoadedEntryScreen<T extends LogEntry>(props: LogEntryScreenProps<T>): ReactElement {
  const { store, title, Form, Details } = props;
  const { id } = useLocalSearchParams<{ id: string }>();
  const contact = useSelectedContact();
  // Read once, so the screen keeps its content while it closes after a delete.
  const [entry] = useState(() => store.getState().records.find((record) => record.id === id));
  const isWritable = useIsContactWritable(contact?.id ?? '');

  if (!entry || entry.contactId !== contact?.id) return <NotFoundScreen />;
  if (isWritable) return <Form contact={contact} entry={entry} />;
  return (
    <Screen header={<Header title={title} />}>
      <ReadOnlyNotice contact={contact} />
      <Details entry={entry} />
    </Screen>
  );
}
