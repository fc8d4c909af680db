import content from '@/assets/content/platforms.json';
import { guideStrings } from '@/constants/strings/guides';

import { createTextMatcher } from './search';

/** In display order. */
export const GUIDE_GROUPS = [
  'messaging',
  'social',
  'location',
  'email',
  'dating',
  'work',
  'money',
  'leisure',
  'photos',
] as const;

export const PHONE_TYPES = ['ios', 'android'] as const;

export type GuideGroup = (typeof GUIDE_GROUPS)[number];
export type PhoneType = (typeof PHONE_TYPES)[number];

/** In every field, a pair of asterisks encloses a menu label. */
export interface GuideInstructions {
  /** A risk to read before any step. */
  warning?: string;
  saveFirst: string;
  steps: string[];
  /** What the blocked person may notice. */
  visibleEffects: string;
  /** What the block does not stop. */
  limits: string;
  quieterOption?: string;
}

export interface Guide extends GuideInstructions {
  /** Stored as `platformId` in guide progress, so it must never change. */
  id: string;
  version: number;
  name: string;
  group: GuideGroup;
  /** An Ionicons glyph name. */
  icon: string;
  /** Additional search terms. */
  keywords?: string;
  deepLink?: string;
  /** Replaces all the top-level instructions on Android. */
  android?: GuideInstructions;
}

interface GuideSection {
  group: GuideGroup;
  guides: Guide[];
}

export const GUIDES = content.platforms as Guide[];

export function findGuide(platformId: string): Guide | undefined {
  return GUIDES.find(({ id }) => id === platformId);
}

export function getGuideInstructions(guide: Guide, phoneType: PhoneType): GuideInstructions {
  return phoneType === 'android' && guide.android ? guide.android : guide;
}

/** Returns the non-empty groups of guides whose name, keywords or group title match `query`. */
export function searchGuides(query: string): GuideSection[] {
  const matchesQuery = createTextMatcher(query);
  const matchingGuides = GUIDES.filter(({ name, keywords = '', group }) =>
    matchesQuery(`${name} ${keywords} ${guideStrings.groups[group]}`),
  );
  return GUIDE_GROUPS.map((group) => ({
    group,
    guides: matchingGuides.filter((guide) => guide.group === group),
  })).filter(({ guides }) => guides.length > 0);
}
