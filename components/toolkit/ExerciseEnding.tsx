import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { commonStrings } from '@/constants/strings/common';
import { toolkitStrings } from '@/constants/strings/toolkit';
import { SPACING } from '@/constants/theme';
import { navigateBack } from '@/hooks/navigation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptics } from '@/hooks/useHaptics';

interface ExerciseEndingProps {
  headerTitle: string;
  icon: IconName;
  title: string;
  message: string;
  /** Whether an urge form is open further down the stack. "Log urge" then returns to it. */
  hasOpenUrgeForm?: boolean;
  onRestart: () => void;
}

export function ExerciseEnding(props: ExerciseEndingProps): ReactElement {
  const { headerTitle, icon, title, message, hasOpenUrgeForm, onRestart } = props;
  const playHaptic = useHaptics();
  useAnnouncement(title);
  useEffect(() => playHaptic('success'), [playHaptic]);

  function openUrgeForm(): void {
    if (hasOpenUrgeForm) router.dismissTo('/urges/new');
    else router.replace('/urges/new');
  }

  return (
    <Screen
      header={<Header title={headerTitle} leftAction="close" />}
      footer={
        <>
          <View style={styles.secondaryActions}>
            <Button
              label={toolkitStrings.again}
              icon="refresh"
              variant="tonal"
              onPress={onRestart}
              style={styles.secondaryAction}
            />
            <Button
              label={toolkitStrings.logUrge}
              icon="pulse"
              variant="tonal"
              onPress={openUrgeForm}
              style={styles.secondaryAction}
            />
          </View>
          <Button label={commonStrings.done} onPress={navigateBack} />
        </>
      }
    >
      <EmptyState icon={icon} tone="success" title={title} message={message} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  secondaryAction: { flexGrow: 1, minWidth: '45%' },
});
