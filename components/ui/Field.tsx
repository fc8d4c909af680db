import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScrollViewportContext } from './useScrollViewport';

export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText variant="label" color="error" style={styles.flexible}>
        {message}
      </AppText>
    </View>
  );
}

interface FieldProps {
  label: string;
  /** Shown at the end of the label's line. */
  accessory?: ReactNode;
  hint?: string;
  error?: string;
  children: ReactNode;
  ref?: RefObject<View | null>;
}

/** The label, hint and inline error around a form control. A new error scrolls it into view. */
export function Field({ label, accessory, hint, error, children, ref }: FieldProps): ReactElement {
  const { revealView } = use(ScrollViewportContext);
  const ownRef = useRef<View>(null);
  const fieldRef = ref ?? ownRef;
  const revealField = useEffectEvent(() => revealView(fieldRef.current));
  useEffect(() => {
    if (error) revealField();
  }, [error]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <View style={styles.labelLine}>
        <AppText variant="bodyBold" style={styles.label}>
          {label}
        </AppText>
        {accessory}
      </View>
      {children}
      {error && <ErrorText message={error} />}
      {hint && !error && (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexible: { flex: 1 },
});
