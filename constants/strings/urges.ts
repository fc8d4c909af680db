export const urgeStrings = {
  triggers: {
    memory: 'Memory',
    theirMessage: 'Their message',
    loneliness: 'Loneliness',
    anniversary: 'Anniversary',
    socialMedia: 'Social media',
    other: 'Other',
  },
  actions: {
    breathed: 'Breathed',
    walked: 'Walked',
    toldFriend: 'Told a friend',
    wroteItDown: 'Wrote it down',
    waited: 'Waited',
    other: 'Other',
    none: 'None',
  },
};
