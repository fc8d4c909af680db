import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { urgeStrings } from '@/constants/strings/urges';
import { CHROME_MAX_FONT_SCALE, RADIUS } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTheme } from '@/hooks/useTheme';
import { getIntensityColor } from '@/lib/color';
import { MAX_STRENGTH, type Urge } from '@/lib/schemas/urge';

export const UrgeRow = memo(function UrgeRow({ entry }: { entry: Urge }): ReactElement {
  const { id, occurredAt, trigger, triggerNote, strength, action, actionNote, contacted } = entry;
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const time = useFormatter().formatTime(occurredAt);
  const title = urgeStrings.triggers[trigger];
  const details = [
    contacted && urgeStrings.list.contacted,
    action !== 'none' && urgeStrings.actions[action],
    triggerNote,
    actionNote,
  ].filter(Boolean);

  return (
    <ListRow
      title={title}
      subtitle={(isCompact ? [time, ...details] : details).join(' · ')}
      subtitleLineCount={2}
      aria-label={[title, urgeStrings.list.strength(strength, MAX_STRENGTH), time, ...details].join(
        ', ',
      )}
      leading={
        <View
          style={[
            styles.strength,
            { backgroundColor: getIntensityColor(colors, strength, MAX_STRENGTH) },
          ]}
        >
          <AppText variant="bodyBold" maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
            {strength}
          </AppText>
        </View>
      }
      trailing={
        isCompact ? null : (
          <AppText variant="caption" color="textMuted">
            {time}
          </AppText>
        )
      }
      onPress={() => router.push({ pathname: '/urges/[id]', params: { id } })}
    />
  );
});

const styles = StyleSheet.create({
  strength: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
