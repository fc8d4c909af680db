import type { IconName } from '@/components/ui/Icon';
import { groundingStrings } from '@/constants/strings/grounding';

export interface GroundingStepContent {
  icon: IconName;
  title: string;
  hint: string;
  /** Unique across the steps, since the text identifies a checked item. */
  items: string[];
}

const { sight, touch, hearing, smell, taste } = groundingStrings.senses;

export const GROUNDING_STEPS: GroundingStepContent[] = [
  { ...sight, icon: 'eye-outline' },
  { ...touch, icon: 'hand-left-outline' },
  { ...hearing, icon: 'ear-outline' },
  { ...smell, icon: 'flower-outline' },
  { ...taste, icon: 'cafe-outline' },
];
