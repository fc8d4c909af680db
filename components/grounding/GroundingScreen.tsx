import { useState, type ReactElement } from 'react';

import { ExerciseEnding } from '@/components/toolkit/ExerciseEnding';
import { groundingStrings } from '@/constants/strings/grounding';

import { GroundingStep } from './GroundingStep';
import { GROUNDING_STEPS } from './groundingSteps';

export function GroundingScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [checkedItems, setCheckedItems] = useState<string[]>([]);
  const step = GROUNDING_STEPS[stepIndex];

  function toggleItem(item: string): void {
    setCheckedItems((items) =>
      items.includes(item) ? items.filter((other) => other !== item) : [...items, item],
    );
  }

  function restartExercise(): void {
    setStepIndex(0);
    setCheckedItems([]);
  }

  if (!step) {
    return (
      <ExerciseEnding
        {...groundingStrings.ending}
        headerTitle={groundingStrings.title}
        icon="hand-left"
        onRestart={restartExercise}
      />
    );
  }
  return (
    <GroundingStep
      // A new step starts scrolled to the top.
      key={stepIndex}
      step={step}
      stepIndex={stepIndex}
      checkedItems={checkedItems}
      onToggleItem={toggleItem}
      onStepChange={setStepIndex}
    />
  );
}
