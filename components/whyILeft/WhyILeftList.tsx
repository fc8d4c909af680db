import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoRedFlagsState } from '@/components/redFlags/NoRedFlagsState';
import { RedFlagCard } from '@/components/redFlags/RedFlagCard';
import { Button } from '@/components/ui/Button';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { redFlagStrings } from '@/constants/strings/redFlags';
import { whyILeftStrings } from '@/constants/strings/whyILeft';
import { SPACING } from '@/constants/theme';
import { useIsContactWritable } from '@/hooks/useContacts';
import { useFormatter } from '@/hooks/useFormatter';
import { useLogEntries } from '@/hooks/useLogEntries';
import { useStartOfToday } from '@/hooks/useStartOfToday';
import { useStores } from '@/hooks/useStores';
import { sortBySeverity } from '@/lib/redFlags';
import type { ContactRecord } from '@/lib/schemas/contact';

import { ReasonCard } from './ReasonCard';
import { ReasonForm } from './ReasonForm';

export function WhyILeftList({ contact }: { contact: ContactRecord }): ReactElement {
  const { formatDate } = useFormatter();
  const startOfToday = useStartOfToday();
  const isWritable = useIsContactWritable(contact.id);
  const entries = useLogEntries(useStores().redFlags, contact.id);
  const redFlags = useMemo(() => sortBySeverity(entries), [entries]);

  return (
    <ScreenList
      data={redFlags}
      initialNumToRender={5}
      ListHeaderComponent={
        <View style={styles.header}>
          {contact.reason && <ReasonCard reason={contact.reason} />}
          {!contact.reason && isWritable && <ReasonForm contactId={contact.id} />}
          {redFlags.length > 0 && (
            <SectionHeading title={whyILeftStrings.redFlagsHeading(redFlags.length)} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RedFlagCard redFlag={item} timeLabel={formatDate(item.occurredAt, startOfToday)} />
        </View>
      )}
      ListEmptyComponent={
        <NoRedFlagsState contactId={contact.id}>
          <Button
            label={redFlagStrings.add}
            icon="add"
            variant="tonal"
            onPress={() => router.push('/red-flags/new')}
          />
        </NoRedFlagsState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  item: { marginTop: SPACING.md },
});
