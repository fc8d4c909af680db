import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { urgeStrings } from '@/constants/strings/urges';
import { whyILeftStrings } from '@/constants/strings/whyILeft';
import { SPACING } from '@/constants/theme';

const SHORTCUTS = [
  { label: whyILeftStrings.title, icon: 'compass-outline', pathname: '/why-i-left' },
  { label: urgeStrings.form.breathe, icon: 'leaf-outline', pathname: '/breathing' },
] as const;

/** Pushes screens over the form, which keeps its draft. `from` makes breathing return to it. */
export function UrgeShortcuts(): ReactElement {
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ label, icon, pathname }) => (
        <Button
          key={pathname}
          label={label}
          icon={icon}
          variant="tonal"
          isSmall
          onPress={() => router.push({ pathname, params: { from: 'urge' } })}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '46%', paddingHorizontal: SPACING.sm },
});
