import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { commonStrings } from '@/constants/strings/common';
import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface NoticeProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message?: string;
  onDismiss?: () => void;
  /** Buttons, shown under the text. */
  children?: ReactNode;
}

/** A tinted card with an icon and a short message. */
export function Notice({
  icon,
  tone = 'accent',
  title,
  message,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.line}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          {title && <AppText variant="bodyBold">{title}</AppText>}
          {message && <AppText variant="detail">{message}</AppText>}
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label={commonStrings.dismiss} onPress={onDismiss} />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  dismiss: { margin: -SPACING.md },
});
