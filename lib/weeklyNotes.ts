import content from '@/assets/content/weeklyNotes.json';

import { FIRST_PHASE_DAYS } from './milestones';
import { getElapsedTime } from './periods';
import type { Timestamp } from './time';

const DAYS_PER_WEEK = 7;

/** The tools that a note can link to. None of them needs a subscription. */
export const FREE_TOOL_PATHS = {
  breathing: '/breathing',
  guides: '/guides',
  journal: '/journal/new',
  milestones: '/progress',
  redFlag: '/red-flags/new',
  scripts: '/scripts',
  unsentLetter: '/journal/new?promptId=unsent-letter',
  urge: '/urges/new',
  whyILeft: '/why-i-left',
} as const;

export type FreeTool = keyof typeof FREE_TOOL_PATHS;

export interface WeeklyNote {
  /** From 1 to 13. */
  week: number;
  title: string;
  body: string;
  suggestion: string;
  tool: FreeTool;
}

export const WEEKLY_NOTES = content.notes as WeeklyNote[];

/** Returns the 1-based week since `startAt`, or `undefined` from day 90 on. */
export function getCurrentWeek(startAt: Timestamp, now: number): number | undefined {
  const { days } = getElapsedTime(startAt, now);
  return days < FIRST_PHASE_DAYS ? Math.floor(days / DAYS_PER_WEEK) + 1 : undefined;
}
