export const groundingStrings = {
  title: 'Grounding',
  stepProgress: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  noticedCount: (checkedCount: number, itemCount: number) =>
    `${checkedCount} of ${itemCount} noticed`,
  previous: 'Back',
  previousLabel: 'Back to the previous sense',
  skip: 'Skip',
  next: 'Next',
  finish: 'Finish',
  senses: {
    sight: {
      title: '5 things you can see',
      hint: 'Look around slowly, and tap each one as you find it. Anything counts.',
      items: [
        'Something close to you',
        'Something far away',
        'A color you like',
        'A light or a shadow',
        'Something you hadn’t noticed',
      ],
    },
    touch: {
      title: '4 things you can feel',
      hint: 'Stay with each one for a breath.',
      items: [
        'Whatever is holding you up',
        'The fabric of your clothes',
        'Something cool or warm',
        'The phone in your hand',
      ],
    },
    hearing: {
      title: '3 things you can hear',
      hint: 'Quiet sounds count too.',
      items: ['A sound in the room', 'A sound farther off', 'Your own breath'],
    },
    smell: {
      title: '2 things you can smell',
      hint: 'If there’s nothing, remember a smell you like.',
      items: ['The air around you', 'Your sleeve, or something nearby'],
    },
    taste: {
      title: '1 thing you can taste',
      hint: 'A sip of water works.',
      items: ['Whatever taste is there now'],
    },
  },
  ending: {
    title: 'You’re here, right now',
    message: 'Take one more slow breath. You can come back to this whenever you need it.',
  },
};
