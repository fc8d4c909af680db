import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';

import { ListRow, type ListRowProps } from './ListRow';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  icon,
  tone,
  isDisabled,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const playHaptic = useHaptics();
  return (
    <ListRow
      {...{ title, subtitle, icon, tone, isDisabled }}
      role="switch"
      aria-checked={value}
      trailing={
        <View style={isDisabled && styles.disabled}>
          <SwitchIndicator isOn={value} />
        </View>
      }
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.35 },
});
