export const whyILeftStrings = {
  title: 'Why I left',
  reasonHeading: 'In your words',
  reasonHint: 'One sentence is enough. It will be here whenever you need it.',
  reasonRequired: 'Write a few words first.',
  saveReason: 'Save reason',
  redFlagsHeading: (count: number) =>
    count === 1 ? '1 red flag' : `${count} red flags, most severe first`,
  breathe: 'Breathe for 2 minutes',
};
