export const privacyStrings = {
  title: 'Privacy',
  sections: {
    storage: {
      title: 'It stays on this phone',
      message:
        'There is no account, no tracking and no ads. What you write, and the recovery copy that Leeward keeps in case of a fault, are left out of cloud backups. It leaves only in a file that you export, which anyone who gets it can read. Without that file, losing the phone or removing Leeward loses it all.',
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
