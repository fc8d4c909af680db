import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { DevSettings, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { DevControls, type DevControlsProps } from './DevControls';

const SIDE_BY_SIDE_MIN_WIDTH = 800;

/** Puts the controls beside a phone-sized frame in a wide browser, and in a phone's developer menu. */
export function DevFrame({
  children,
  options,
  onChange,
}: DevControlsProps & { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSideBySide = Platform.OS === 'web' && width >= SIDE_BY_SIDE_MIN_WIDTH;

  useEffect(() => {
    if (Platform.OS !== 'web')
      DevSettings.addMenuItem('Leeward controls', () => setIsMenuOpen((isOpen) => !isOpen));
  }, []);

  return (
    <View style={isSideBySide ? styles.desktop : styles.fill}>
      <View role="main" style={isSideBySide ? styles.phone : styles.fill}>
        {children}
      </View>
      {(isSideBySide || isMenuOpen) && (
        <DevControls
          options={options}
          onChange={(patch) => {
            setIsMenuOpen(false);
            onChange(patch);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: '#8B95A5',
  },
  phone: { width: 390, height: '100%', maxHeight: 844, borderRadius: 32, overflow: 'hidden' },
});
