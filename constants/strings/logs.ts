export const logStrings = {
  viewLabel: 'Kind of entry',
  views: { urges: 'Urges', redFlags: 'Red flags' },
  time: 'When was it?',
  timeName: 'The time',
  submitEdit: 'Save changes',
};
