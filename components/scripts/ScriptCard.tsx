import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { scriptStrings } from '@/constants/strings/scripts';
import { SPACING } from '@/constants/theme';
import type { Script } from '@/lib/schemas/script';
import { isBuiltInScript } from '@/lib/scripts';

const PREVIEW_LINE_COUNT = 4;

export function ScriptCard({ script }: { script: Script }): ReactElement {
  const audience =
    isBuiltInScript(script) && script.audience !== 'anyone'
      ? scriptStrings.audiences[script.audience]
      : undefined;
  return (
    <Card
      aria-label={[script.title, audience, script.body].filter(Boolean).join(', ')}
      onPress={() => router.push({ pathname: '/scripts/[id]', params: { id: script.id } })}
      style={styles.card}
    >
      <View style={styles.titleLine}>
        <AppText variant="label" color="script" style={styles.title}>
          {script.title}
        </AppText>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <AppText numberOfLines={PREVIEW_LINE_COUNT}>{script.body}</AppText>
      {audience && (
        <AppText variant="caption" color="textMuted">
          {audience}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
