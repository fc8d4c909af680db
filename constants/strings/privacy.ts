export const privacyStrings = {
  title: 'Privacy',
  sections: {
    storage: {
      title: 'It stays on this phone',
      message:
        'There is no account, no tracking and no ads. Your record and its recovery copy are left out of cloud backups. They leave only in a file that you export. Without one, losing the phone or removing Leeward loses both.',
    },
    lock: {
      title: 'The lock is a screen lock',
      message:
        'Anyone who knows this phone’s passcode, or whose face or fingerprint is saved on it, passes the app lock. Leeward adds no encryption of its own.',
    },
    switcher: {
      title: 'The app switcher shows nothing',
      message:
        'Leeward covers its screen when you leave it. On Android, this also blocks screenshots.',
    },
    visible: {
      title: 'What others can still see',
      message:
        'Leeward’s name and icon, its place in your screen time and store history, calls you make, and a script you copied. Your keyboard may learn words that you type.',
    },
    monitoring: {
      title: 'If this phone may be watched',
      message:
        'Monitoring software can see everything on a phone, and no app can hide from it. Use a phone that they have never had.',
    },
  },
};
