import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { scriptStrings } from '@/constants/strings/scripts';
import { SPACING } from '@/constants/theme';
import { openPaywall } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import type { BuiltInScript } from '@/lib/scripts';

/** The titles of `scripts` and the editor, each opening the Paywall. */
export function LockedScripts({ scripts }: { scripts: BuiltInScript[] }): ReactElement {
  const hiddenCount = useStore(useStores().scripts, (state) => state.records.length);
  return (
    <View style={styles.section}>
      <SectionHeading title={scriptStrings.lockedHeading} />
      <RowGroup>
        {scripts.map(({ id, title, audience }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={scriptStrings.audiences[audience]}
            isLocked
            onPress={() => openPaywall(`/scripts/${id}`)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="create-outline"
          tone="script"
          title={scriptStrings.add}
          subtitle={hiddenCount > 0 ? scriptStrings.hiddenCount(hiddenCount) : undefined}
          isLocked
          onPress={() => openPaywall()}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.md },
});
