import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Header } from '@/components/ui/Header';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { focusWindowStrings } from '@/constants/strings/focusWindows';
import { SPACING } from '@/constants/theme';
import { useStores } from '@/hooks/useStores';

import { FocusWindowRow } from './FocusWindowRow';
import { ReminderNotice } from './ReminderNotice';
import { WeekOverview } from './WeekOverview';

export function FocusWindowListScreen(): ReactElement {
  const { focusWindows } = useStores();
  return (
    <Screen
      header={<Header title={focusWindowStrings.title} />}
      isScrollable={false}
      footer={
        <Button
          label={focusWindowStrings.add}
          icon="add"
          onPress={() => router.push('/focus-windows/new')}
        />
      }
    >
      <CollectionGate store={focusWindows}>
        <FocusWindowList />
      </CollectionGate>
    </Screen>
  );
}

function FocusWindowList(): ReactElement {
  const { focusWindows } = useStores();
  const records = useStore(focusWindows, (state) => state.records);
  const hasProblem = useStore(focusWindows.reminders, (state) => state.problem !== undefined);
  return (
    <ScreenList
      data={records}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
          <FocusWindowRow focusWindow={item} />
        </RowGroupItem>
      )}
      ListHeaderComponent={<ReminderNotice />}
      ListHeaderComponentStyle={hasProblem && styles.header}
      ListEmptyComponent={<EmptyState icon="moon" {...focusWindowStrings.empty} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {records.length > 0 && <WeekOverview focusWindows={records} />}
          <Footnote text={focusWindowStrings.scopeNote} isCentered={records.length === 0} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
});
