export const guest = {
  browseFirst: 'Browse homes first',
  signIn: 'Sign in',
  reasons: {
    book: 'Sign in to book this\u00a0home',
    report: 'Sign in to report this\u00a0listing',
    alert: 'Sign in to get this\u00a0alert',
    list: 'Sign in to list a\u00a0home',
    account: 'Sign in',
  },
  returnNote: "New here? Your number is all you need. You'll continue where you left off.",
  bookings: {
    title: 'Your bookings live here',
    reserve: 'A small fee by M-Pesa reserves a home.',
    contacts: 'Get contacts, directions and a viewing.',
    refund: 'Claim your fee back if the home is taken.',
  },
  listings: {
    title: 'Have a vacant home?',
    post: 'List it for free from your phone.',
    review: 'We check every listing before it goes live.',
    contacts: 'Only people who book it get your number.',
  },
  notifications: {
    title: 'Hear about homes first',
    message: 'Sign in for news of new homes that match your search, and of saved homes that are free again.',
  },
  account: {
    title: "You're browsing as a guest",
    message: 'Sign in to book, get alerts and keep your saved homes on any phone.',
  },
  hiddenLister: 'You hid this lister',
  hiddenListerMessage: "Their homes don't appear in your searches.",
  mergeExcess_one: "You can save up to {{max}} homes, so {{count}} wasn't added to your account.",
  mergeExcess_other: "You can save up to {{max}} homes, so {{count}} weren't added to your account.",
} as const;
