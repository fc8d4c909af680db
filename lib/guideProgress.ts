import { GUIDES } from './guides';
import type { ContactRecord, GuideProgress } from './schemas/contact';
import { toTimestamp } from './time';

export type GuideStatus = GuideProgress['status'];

interface GuideSummary {
  doneCount: number;
  /** Excludes the guides that are not applicable. */
  totalCount: number;
  notApplicableCount: number;
}

export function getGuideStatus(contact: ContactRecord, platformId: string): GuideStatus {
  const progress = contact.guideProgress.find((entry) => entry.platformId === platformId);
  return progress?.status ?? 'notStarted';
}

/** Stores `notStarted` like any other status, so that restoring an older export cannot undo it. */
export function setGuideStatus(
  contact: ContactRecord,
  platformId: string,
  status: GuideStatus,
  now: number,
): ContactRecord {
  return {
    ...contact,
    guideProgress: [
      ...contact.guideProgress.filter((entry) => entry.platformId !== platformId),
      { contactId: contact.id, platformId, status, updatedAt: toTimestamp(now) },
    ],
  };
}

/** Ignores progress for any `platformId` that has no bundled guide. */
export function getGuideSummary(contact: ContactRecord): GuideSummary {
  const statuses = GUIDES.map(({ id }) => getGuideStatus(contact, id));
  const notApplicableCount = statuses.filter((status) => status === 'na').length;
  return {
    doneCount: statuses.filter((status) => status === 'done').length,
    totalCount: statuses.length - notApplicableCount,
    notApplicableCount,
  };
}
