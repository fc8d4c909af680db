import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

interface GuideTopicProps {
  icon: IconName;
  tone: Tone;
  title: string;
  children: ReactNode;
}

/** One headed part of a guide, for a flush `Card` or a `RowGroup`. */
export function GuideTopic({ icon, tone, title, children }: GuideTopicProps): ReactElement {
  return (
    <View style={styles.topic}>
      <View style={styles.titleLine}>
        <Icon name={icon} size={20} color={tone} />
        <AppText role="heading" aria-level={2} variant="label" color={tone} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  topic: { gap: SPACING.sm, padding: SPACING.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
