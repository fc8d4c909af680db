export const redFlagStrings = {
  categories: {
    gaslighting: 'Gaslighting',
    guiltTripping: 'Guilt-tripping',
    manipulation: 'Manipulation',
    boundaryViolation: 'Boundary violation',
    other: 'Other',
  },
};
