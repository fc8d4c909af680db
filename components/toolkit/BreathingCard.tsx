import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { breathingStrings } from '@/constants/strings/breathing';
import { toolkitStrings } from '@/constants/strings/toolkit';
import { RADIUS, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';

export function BreathingCard(): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { title, summary } = breathingStrings.patterns.reset;
  const ring = { cx: 46, cy: 46, fill: colors.success };
  return (
    <Card tone="success" style={styles.card}>
      <View style={styles.text}>
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {summary}
        </AppText>
        <Button
          label={toolkitStrings.begin}
          accessibilityLabel={toolkitStrings.beginLabel}
          icon="play"
          tone="success"
          isSmall
          onPress={() => router.push('/breathing')}
          style={[styles.button, !isCompact && styles.narrowButton]}
        />
      </View>
      {!isCompact && (
        <View aria-hidden>
          <Svg width={92} height={92}>
            <Circle {...ring} r={46} opacity={0.16} />
            <Circle {...ring} r={35} opacity={0.34} />
            <Circle {...ring} r={23} opacity={0.6} />
          </Svg>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
  button: { marginTop: SPACING.sm, borderRadius: RADIUS.pill },
  narrowButton: { alignSelf: 'flex-start', paddingRight: SPACING.xl },
});
