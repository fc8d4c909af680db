export const lockStrings = {
  title: 'Leeward is locked',
  message: 'Use your face, fingerprint or passcode.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Leeward',
  enablePrompt: 'Turn on the app lock',
  disablePrompt: 'Turn off the app lock',
  passcodeRemoved:
    'The app lock can’t work, because this phone has no passcode. Set one in the phone’s settings.',
  quickExit: 'Quick exit',
  sceneLabel: 'Sunrise over water',
  sceneHint: 'Press and hold to continue',
};
