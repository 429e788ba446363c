export const en = {
  title: 'Privacy in Recycling Rewards',
  draft: 'This is a model-written draft, for the city to check. It describes what the software does.',
  unnamedOperator: "the city's waste service",
  noContact: 'at its office',
  sections: {
    who: {
      title: 'Who keeps your data',
      lines: [
        'The service is run by {{operator}}, which keeps the data on its server.',
        'To ask a question, correct something or complain, get in touch: {{contact}}.',
      ],
    },
    what: {
      title: 'What is kept, and why',
      lines: [
        'Your e-mail address, to sign you in, and the name that your household sees.',
        'Your household: its name and members, its codes and who made each, and its points, streaks, badges and vouchers.',
        'Each bag that a bin scans or confirms: the bin, the time, the category and any weight. That is how points are earned, and how mistakes and cheating are found.',
        'The episodes that you have watched and your quiz results, so that each quiz pays once.',
        "What the city's staff have done for your household or account, with their notes.",
        'When each of your devices last used its sign-in, and counts of sign-in attempts by e-mail and network address. Those two addresses are counted as hashes.',
      ],
    },
    others: {
      title: 'Who else sees it',
      lines: [
        "Your household's members see your name and all that the household does, but not your address. Other households see nothing of yours.",
        "The city's operators can look up a household, with its members' addresses and its history.",
        'A partner sees the voucher that you show, and not who you are.',
        "The city's mail provider carries your passcodes.",
        'The app uses your location only if you allow it, and never sends it to the server. Whoever supplies the street map sees the area in view and your network address: `Apple` or Google on a phone, and on the web the map server that the city has chosen, if any.',
        'If the city has turned crash reports on, the app sends the technical details of a fault to its reporting service, without your name, address or codes.',
        'The app shows no advertising and does not track you.',
      ],
    },
    howLong: {
      title: 'For how long',
      lines: [
        'Your account stays until it is deleted, and so does a household with its history.',
        'A passcode works for {{passcodeMinutes}} minutes, and counts of attempts for a day at most. Both are then cleared.',
        'A sign-in ends {{signInDays}} days after its last use. The log of scans is cleared after {{scanDays}} days.',
        'The app keeps a copy of your codes and lists on your device, so that it works with no signal. Signing out removes it.',
      ],
    },
    download: {
      title: 'Getting a copy',
      lines: ['In the app, open Settings and choose “Download my data”.'],
    },
    delete: {
      title: 'Deleting your account',
      lines: [
        'In the app or the web app, open Settings and choose “Delete account”. If you can no longer sign in, ask the city: {{contact}}.',
        'Your address, name, sign-ins, watched episodes and quiz results are erased at once. A household that you leave behind keeps its points and history, with no link to you.',
        'A household that has no other member is erased with you. Only daily totals of bags and vouchers stay, and for up to {{scanDays}} days its scans, neither of which names anyone.',
        'Backups made before the deletion hold the data until the city discards them.',
      ],
    },
  },
};
