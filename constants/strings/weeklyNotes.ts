export const weeklyNoteStrings = {
  week: (week: number) => `Week ${week}`,
  currentWeek: (week: number, weekCount: number) => `This week · ${week} of ${weekCount}`,
  suggestion: 'One thing to try',
  laterWeeks: 'Coming up',
  earlierWeeks: 'Earlier weeks',
  allWeeks: 'Week by week',
  complete: {
    title: 'Your first 90 days are behind you',
    message: 'These notes stay here for any week that feels like an early one.',
  },
  pace: 'Everyone’s pace is different. You may feel these in another order, or not at all.',
  tools: {
    breathing: 'Start breathing',
    guides: 'Open Guides',
    journal: 'Write in your journal',
    milestones: 'See your milestones',
    redFlag: 'Log red flag',
    scripts: 'Open Scripts',
    unsentLetter: 'Write an unsent letter',
    urge: 'Log urge',
    whyILeft: 'Read Why I left',
  },
};
