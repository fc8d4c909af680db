export const preparationStrings = {
  title: 'Before you block',
  subtitle: 'Save messages, check who sees your location',
  danger: {
    title: 'Cutting contact can raise the danger',
    message:
      'Some people lash out when they lose control. If you’re afraid of them, talk to an advocate before you change anything. Safety lists helplines.',
  },
  pace: 'Go in any order, and skip what doesn’t fit. If you need to get out now, go. None of this has to come first.',
};
