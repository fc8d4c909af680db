import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActiveContactPrompt } from '@/components/contacts/ActiveContactSheet';
import { NoContactState } from '@/components/contacts/NoContactState';
import { ReadOnlyNotice } from '@/components/contacts/ReadOnlyNotice';
import { MilestoneCelebration } from '@/components/milestones/MilestoneCelebration';
import { SubscriptionNotices } from '@/components/premium/SubscriptionNotices';
import { StorageNotice } from '@/components/shell/StorageNotice';
import { TabScreen } from '@/components/shell/TabScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { homeStrings } from '@/constants/strings/home';
import { SPACING } from '@/constants/theme';
import { useContactRecordCount } from '@/hooks/useContactRecordCount';
import { useIsContactWritable, useSelectedContact } from '@/hooks/useContacts';
import { useStores } from '@/hooks/useStores';
import type { ContactRecord } from '@/lib/schemas/contact';

import { CounterCard } from './CounterCard';
import { QuickActions } from './QuickActions';

export function HomeScreen(): ReactElement {
  const contact = useSelectedContact();
  return (
    <TabScreen tab="index">
      <StorageNotice />
      <SubscriptionNotices />
      <ActiveContactPrompt />
      {contact ? <ContactHome contact={contact} /> : <NoContactState />}
    </TabScreen>
  );
}

function ContactHome({ contact }: { contact: ContactRecord }): ReactElement {
  const isWritable = useIsContactWritable(contact.id);
  return (
    <>
      <CounterCard contact={contact} />
      <ReadOnlyNotice contact={contact} />
      {isWritable && (
        <MilestoneCelebration key={`${contact.id}:${contact.startAt}`} contact={contact} />
      )}
      <QuickActions canLog={isWritable} />
      <WhyILeftRow contact={contact} />
      {isWritable && (
        <Button
          label={homeStrings.brokeContact}
          variant="muted"
          isSmall
          onPress={() => router.push('/reset')}
          style={{ marginVertical: -SPACING.sm }}
        />
      )}
    </>
  );
}

function WhyILeftRow({ contact }: { contact: ContactRecord }): ReactElement {
  const redFlagCount = useContactRecordCount(useStores().redFlags, contact.id);
  return (
    <Card isFlush>
      <ListRow
        icon="compass-outline"
        title={homeStrings.whyILeft}
        subtitle={homeStrings.whyILeftSummary(contact.reason !== undefined, redFlagCount)}
        onPress={() => router.push('/why-i-left')}
      />
    </Card>
  );
}
