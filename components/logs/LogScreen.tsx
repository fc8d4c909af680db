import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NoContactState } from '@/components/contacts/NoContactState';
import { RedFlagList } from '@/components/redFlags/RedFlagList';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { UrgeList } from '@/components/urges/UrgeList';
import { logStrings } from '@/constants/strings/logs';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { urgeStrings } from '@/constants/strings/urges';
import { useIsContactWritable, useSelectedContact } from '@/hooks/useContacts';
import { useStores } from '@/hooks/useStores';
import type { ContactRecord } from '@/lib/schemas/contact';

const VIEWS = ['urges', 'redFlags'] as const;

const ADD_ACTIONS = {
  urges: { label: urgeStrings.add, path: '/urges/new' },
  redFlags: { label: redFlagStrings.add, path: '/red-flags/new' },
};

export function LogScreen(): ReactElement {
  const contact = useSelectedContact();
  if (contact) return <ContactLog contact={contact} />;
  return (
    <TabScreen tab="log">
      <NoContactState />
    </TabScreen>
  );
}

function ContactLog({ contact }: { contact: ContactRecord }): ReactElement {
  const { urges, redFlags } = useStores();
  const isWritable = useIsContactWritable(contact.id);
  const [view, setView] = useState<(typeof VIEWS)[number]>('urges');
  const { label, path } = ADD_ACTIONS[view];

  return (
    <TabScreen
      tab="log"
      isScrollable={false}
      subheader={
        <SegmentedControl
          label={logStrings.viewLabel}
          options={VIEWS}
          optionLabels={logStrings.views}
          value={view}
          onChange={setView}
        />
      }
      footer={isWritable && <Button label={label} icon="add" onPress={() => router.push(path)} />}
    >
      {view === 'urges' ? (
        <CollectionGate store={urges}>
          <UrgeList contact={contact} />
        </CollectionGate>
      ) : (
        <CollectionGate store={redFlags}>
          <RedFlagList contact={contact} />
        </CollectionGate>
      )}
    </TabScreen>
  );
}
