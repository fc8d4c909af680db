import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { DEV_CHOICES, type DevOptions } from './devOptions';

export interface DevControlsProps {
  options: DevOptions;
  onChange: (patch: Partial<DevOptions>) => void;
}

const OPTION_NAMES = Object.keys(DEV_CHOICES) as (keyof typeof DEV_CHOICES)[];

export function DevControls({ options, onChange }: DevControlsProps): ReactElement {
  return (
    <View style={styles.panel}>
      <Text style={styles.name}>Each choice relaunches the app. A scenario replaces its data.</Text>
      {OPTION_NAMES.map((name) => (
        <View key={name} role="radiogroup" aria-label={name} style={styles.choices}>
          <Text style={styles.name}>{name}</Text>
          {DEV_CHOICES[name].map((choice) => (
            <Pressable
              key={choice}
              role="radio"
              aria-checked={options[name] === choice}
              onPress={() => onChange({ [name]: choice })}
              style={[styles.choice, options[name] === choice && styles.selectedChoice]}
            >
              <Text>{choice}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: 360,
    gap: 12,
    padding: 16,
    paddingBottom: 32,
    borderRadius: 16,
    backgroundColor: '#FFFFFF',
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  name: { width: '100%', fontWeight: '600' },
  choice: { padding: 8, borderRadius: 8, backgroundColor: '#EBF0F8' },
  selectedChoice: { backgroundColor: '#9DC0FA' },
});
