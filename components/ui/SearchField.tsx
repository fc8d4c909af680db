import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <View style={styles.icon}>
        <Icon name="search" size={18} color="textMuted" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={commonStrings.clearSearch}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  icon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 44,
    paddingRight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.button,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
