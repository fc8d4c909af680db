import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ExerciseProgress } from '@/components/toolkit/ExerciseProgress';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { groundingStrings } from '@/constants/strings/grounding';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';

import { GROUNDING_STEPS, type GroundingStepContent } from './groundingSteps';

/** A shorter window leaves the illustration out, so that the first items show without scrolling. */
const MIN_ILLUSTRATED_HEIGHT = 760;

interface GroundingStepProps {
  step: GroundingStepContent;
  stepIndex: number;
  checkedItems: string[];
  onToggleItem: (item: string) => void;
  onStepChange: (stepIndex: number) => void;
}

export function GroundingStep(props: GroundingStepProps): ReactElement {
  const { step, stepIndex, checkedItems, onToggleItem, onStepChange } = props;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const playHaptic = useHaptics();
  useAnnouncement(step.title);

  const stepCount = GROUNDING_STEPS.length;
  const checkedCount = step.items.filter((item) => checkedItems.includes(item)).length;
  const isComplete = checkedCount === step.items.length;
  const nextLabel = stepIndex === stepCount - 1 ? groundingStrings.finish : groundingStrings.next;

  return (
    <Screen
      header={<Header title={groundingStrings.title} leftAction="close" />}
      footer={
        <View style={styles.actions}>
          {stepIndex > 0 && (
            <Button
              label={groundingStrings.previous}
              accessibilityLabel={groundingStrings.previousLabel}
              variant="tonal"
              onPress={() => onStepChange(stepIndex - 1)}
              style={styles.action}
            />
          )}
          <Button
            label={isComplete ? nextLabel : groundingStrings.skip}
            variant={isComplete ? 'filled' : 'tonal'}
            onPress={() => onStepChange(stepIndex + 1)}
            style={styles.action}
          />
        </View>
      }
    >
      <View style={styles.intro}>
        {height >= MIN_ILLUSTRATED_HEIGHT && (
          <View style={[styles.halo, { backgroundColor: colors.successContainer }]}>
            <View style={[styles.disc, { backgroundColor: colors.surface }]}>
              <Icon name={step.icon} size={40} color="success" />
            </View>
          </View>
        )}
        <AppText role="heading" aria-level={2} variant="title" isCentered>
          {step.title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {step.hint}
        </AppText>
      </View>
      <RowGroup>
        {step.items.map((item) => {
          const isChecked = checkedItems.includes(item);
          return (
            <ListRow
              key={item}
              role="checkbox"
              aria-checked={isChecked}
              title={item}
              titleColor={isChecked ? 'success' : 'text'}
              leading={
                <Icon
                  name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                  size={28}
                  color={isChecked ? 'success' : 'outline'}
                />
              }
              trailing={null}
              onPress={() => {
                playHaptic('selection');
                onToggleItem(item);
              }}
            />
          );
        })}
      </RowGroup>
      <ExerciseProgress
        label={groundingStrings.stepProgress(stepIndex + 1, stepCount)}
        detail={groundingStrings.noticedCount(checkedCount, step.items.length)}
        progress={(stepIndex + checkedCount / step.items.length) / stepCount}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  halo: { padding: SPACING.lg, marginBottom: SPACING.sm, borderRadius: RADIUS.pill },
  disc: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
});
