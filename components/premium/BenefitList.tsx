import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { subscriptionStrings } from '@/constants/strings/subscription';
import { SPACING } from '@/constants/theme';

import { FEATURE_ICONS } from './featureIcons';

const { benefits } = subscriptionStrings;
const BENEFIT_FEATURES = Object.keys(benefits) as (keyof typeof benefits)[];

export function BenefitList(): ReactElement {
  return (
    <Card style={styles.list}>
      {BENEFIT_FEATURES.map((feature) => (
        <View key={feature} style={styles.line}>
          <Icon name={FEATURE_ICONS[feature].icon} size={20} color={FEATURE_ICONS[feature].tone} />
          <AppText style={styles.label}>{benefits[feature]}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
