import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { CollectionGate } from '@/components/ui/CollectionGate';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenList } from '@/components/ui/ScreenList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { scriptStrings } from '@/constants/strings/scripts';
import { SPACING } from '@/constants/theme';
import { useIsFeatureAvailable } from '@/hooks/usePremium';
import { useStores } from '@/hooks/useStores';
import { BUILT_IN_SCRIPTS } from '@/lib/scripts';

import { CategoryTabs } from './CategoryTabs';
import { LockedScripts } from './LockedScripts';
import { ScriptCard } from './ScriptCard';
import { useCategoryParam } from './scriptNavigation';

export function ScriptListScreen(): ReactElement {
  const { scripts } = useStores();
  const category = useCategoryParam();
  const records = useStore(scripts, (state) => state.records);
  const hasAllScripts = useIsFeatureAvailable('allScripts');
  const hasCustomScripts = useIsFeatureAvailable('customScripts');

  const ownScripts = hasCustomScripts
    ? records.filter((script) => script.category === category).reverse()
    : [];
  const builtInScripts = BUILT_IN_SCRIPTS.filter((script) => script.category === category);
  const usableScripts = builtInScripts.filter((script) => hasAllScripts || !script.premium);
  const hasOwnScripts = ownScripts.length > 0;

  return (
    <Screen
      isScrollable={false}
      header={<Header title={scriptStrings.title} />}
      subheader={
        <CategoryTabs
          value={category}
          onChange={(nextCategory) => router.setParams({ category: nextCategory })}
        />
      }
      footer={
        hasCustomScripts && (
          <Button
            label={scriptStrings.add}
            icon="add"
            onPress={() => router.push({ pathname: '/scripts/editor', params: { category } })}
          />
        )
      }
    >
      <ScreenList
        // A new key scrolls to the top when the category changes.
        key={category}
        data={[...ownScripts, ...usableScripts]}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          hasCustomScripts ? <CollectionGate store={scripts}>{null}</CollectionGate> : null
        }
        ListFooterComponent={
          hasAllScripts ? null : (
            <LockedScripts scripts={builtInScripts.filter((script) => script.premium)} />
          )
        }
        renderItem={({ item, index }) => (
          <View style={[styles.item, index > 0 && styles.laterItem]}>
            {hasOwnScripts && index === 0 && <SectionHeading title={scriptStrings.ownHeading} />}
            {hasOwnScripts && index === ownScripts.length && (
              <SectionHeading title={scriptStrings.builtInHeading} />
            )}
            <ScriptCard script={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.md },
  laterItem: { paddingTop: SPACING.md },
});
