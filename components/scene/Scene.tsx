import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { getScenePalette } from './scenePalette';
import { Seascape, WATER_HEIGHT } from './Seascape';
import { Sky } from './Sky';

interface SceneProps {
  /** From 0 (dawn) to 1 (morning). The default is a fixed stage that reveals no progress. */
  progress?: number;
  /** Raises the horizon by adding open water below the artwork. */
  isFullScreen?: boolean;
}

/** Fills its parent with a sunrise over water. */
export const Scene = memo(function Scene({
  progress = 0.4,
  isFullScreen,
}: SceneProps): ReactElement {
  const { isDark } = useTheme();
  const palette = getScenePalette(isDark, progress);
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: palette.waterBottom }]}>
      <View style={isFullScreen ? styles.raisedArtwork : styles.artwork}>
        <View style={styles.sky}>
          <Sky palette={palette} starOpacity={isDark ? 0.75 - 0.55 * progress : 0} />
        </View>
        <View style={styles.seascape}>
          <Seascape
            palette={palette}
            progress={progress}
            glowOpacity={isDark ? 0.65 : 1}
            hasNearHill={!isFullScreen}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, overflow: 'hidden' },
  artwork: { height: '100%' },
  raisedArtwork: { height: '74%' },
  sky: { flex: 1, marginBottom: WATER_HEIGHT - 1 },
  seascape: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
