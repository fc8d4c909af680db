import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { IconBadge } from '@/components/ui/IconBadge';
import { Screen } from '@/components/ui/Screen';
import { privacyStrings } from '@/constants/strings/privacy';
import { SPACING } from '@/constants/theme';

const { sections } = privacyStrings;

const SECTIONS = [
  { ...sections.storage, icon: 'phone-portrait-outline', tone: 'success' },
  { ...sections.lock, icon: 'finger-print', tone: 'redFlag' },
  { ...sections.switcher, icon: 'albums-outline', tone: 'accent' },
  { ...sections.visible, icon: 'eye-outline', tone: 'script' },
  { ...sections.monitoring, icon: 'warning-outline', tone: 'urge' },
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<Header title={privacyStrings.title} />}>
      {SECTIONS.map(({ title, message, icon, tone }) => (
        <Card key={title} style={styles.card}>
          <View style={styles.titleLine}>
            <IconBadge name={icon} tone={tone} />
            <AppText role="heading" aria-level={2} variant="bodyBold" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText color="textMuted">{message}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
