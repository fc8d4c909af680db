import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ConcealableProps {
  /** While set, it replaces `children` for sight, touch and screen readers. */
  overlay: ReactElement | false;
  children: ReactNode;
}

/** Keeps `children` mounted beneath `overlay`, so that drafts and navigation history survive. */
export function Concealable({ overlay, children }: ConcealableProps): ReactElement {
  const isConcealed = overlay !== false;
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isConcealed}
        style={[styles.fill, isConcealed && styles.concealed]}
      >
        {children}
      </View>
      {isConcealed && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  concealed: { opacity: 0, pointerEvents: 'none' },
});
