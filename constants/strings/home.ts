import { formatCount } from './common';

export const homeStrings = {
  dayUnit: (dayCount: number) => (dayCount === 1 ? 'day' : 'days'),
  hoursAndMinutes: (hours: number, minutes: number) =>
    `${formatCount(hours, 'hour')}, ${formatCount(minutes, 'minute')}`,
  nextMilestone: (name: string) => `Next milestone: ${name}`,
  timeToGo: (time: string) => `${time} to go`,
  firstPhase: 'First 90 days',
  firstPhaseProgress: (dayCount: number) => `${dayCount} of 90`,
  firstPhaseComplete: 'Complete',
  logUrge: 'Log urge',
  logRedFlag: 'Log red flag',
  resetNow: 'Reset now',
  resetNowHint: 'Starts a 2-minute breathing exercise',
  scripts: 'Scripts',
  whyILeft: 'Why I left',
  whyILeftSummary(hasReason: boolean, redFlagCount: number): string {
    const redFlags = formatCount(redFlagCount, 'red flag');
    if (hasReason)
      return redFlagCount > 0 ? `Your reason and ${redFlags}` : 'Your reason, in your words';
    return redFlagCount > 0 ? redFlags : 'Write down your reason';
  },
  brokeContact: 'Broke contact',
};
