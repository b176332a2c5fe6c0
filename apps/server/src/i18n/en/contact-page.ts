export const contactPage = {
  unnamedLister: 'A lister',
  waiting: {
    title: 'May {{lister}} list your number?',
    detail: 'Only house hunters who pay to reserve a home get it. They will call you to see the home.',
  },
  confirmed: {
    title: 'Thank you for confirming',
    detail: 'We will text you when a house hunter reserves a home and wants to see it.',
  },
  declined: {
    title: 'Your number is removed',
    detail: '{{lister}} cannot list it again, and you will get no more SMS about their homes.',
  },
  roles: { landlord: 'Listed as the landlord', caretaker: 'Listed as the caretaker', agent: 'Listed as the agent' },
  otherListings_one: 'Your number is on {{count}} other listing too.',
  otherListings_other: 'Your number is on {{count}} other listings too.',
  notListed: 'Your number is on none of their listings now. They can add it.',
  confirm: 'Yes, list my number',
  decline: 'No, remove my number',
  declineLater: 'Remove my number',
  declineDetail: 'We will remove it from every listing of {{lister}}, and tell them.',
  declineNow: 'Remove it now',
  undo: 'Removed it by mistake?',
  undoDetail: 'If you allow it, ask {{lister}} to add your number again.',
  allow: 'Allow my number',
  privacy: 'How we use your number',
} as const;
