export const preparationStrings = {
  title: 'Before you block',
  subtitle: 'Save messages, check who sees your location',
  danger: {
    title: 'Cutting contact can raise the danger',
    message:
      'Some people lash out when they lose control. If you’re afraid of them, talk to an advocate first. Safety lists helplines. If you need to get out now, go. This list can wait.',
  },
  pace: 'Go in any order, and skip what doesn’t fit.',
};
