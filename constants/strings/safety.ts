export const safetyStrings = {
  emergencyTitle: 'In danger right now?',
  emergencyMessage: 'Call emergency services. Leeward can’t call for you or alert anyone.',
  emergencyFallback:
    'Call your local emergency number. In Europe, and on many mobile networks elsewhere, that’s 112.',
  country: 'Change country',
  countryTitle: 'Where are you?',
  otherCountry: 'Another country',
  abuseHeading: 'Talk to someone about abuse',
  abuseFallback:
    'A doctor, a local shelter or the police can point you to a helpline near you. Search for one on a phone that they can’t see.',
  crisisHeading: 'If you feel you can’t go on',
  crisisFallback:
    'Call your local emergency number, go to a hospital, or ask someone you trust to stay with you.',
  call: 'Call',
  callNumber: (number: string) => `Call ${number}`,
  callLabel: (name: string, number: string) => `Call ${name}, ${number}`,
  callFailed: (number: string) =>
    `This phone couldn’t start the call. Dial ${number} from any phone.`,
  callHistory:
    'Calls and texts can show in this phone’s history and on its bill. If someone checks it, use another phone.',
  numbersChange: 'Numbers can change, and most work only inside their country.',
};
