import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/colors';
import type { PremiumFeature } from '@/lib/premium';

export const FEATURE_ICONS: Record<PremiumFeature, { icon: IconName; tone: Tone }> = {
  insights: { icon: 'stats-chart', tone: 'accent' },
  allScripts: { icon: 'chatbubble-ellipses', tone: 'script' },
  customScripts: { icon: 'create', tone: 'script' },
  breathingPatterns: { icon: 'leaf', tone: 'success' },
  grounding: { icon: 'hand-left', tone: 'success' },
  reflection: { icon: 'sparkles', tone: 'urge' },
  focusWindows: { icon: 'moon', tone: 'accent' },
  multipleContacts: { icon: 'people', tone: 'urge' },
  lock: { icon: 'finger-print', tone: 'redFlag' },
  export: { icon: 'download', tone: 'success' },
};
