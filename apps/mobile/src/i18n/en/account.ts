export const account = {
  title: 'Account',
  savedHomes: 'Saved homes',
  searchAlerts: 'Search alerts',
  language: 'Language',
  languageNote: 'The app and the SMS that we send you use this language.',
  exportData: 'Download my data',
  preparingExport: 'Preparing…',
  profile: {
    addName: 'Add your name',
    edit: 'Edit',
  },
  name: {
    firstTitle: "What's your name?",
    title: 'Edit name',
    purpose: 'When you reserve a home, we give the lister your name so they know who is coming.',
    label: 'Your name',
    continue: 'Continue',
    skip: 'Skip for now',
  },
  dataSaver: {
    title: 'Data saver',
    on: 'On',
    off: 'Off',
    message: 'Photos load smaller and maps load only when you tap them, so your bundle lasts longer.',
    toggle: 'Use Data saver',
  },
  blockedUsers: {
    title: 'Hidden listers',
    message_one: 'You have hidden the homes of {{count}} lister.',
    message_other: 'You have hidden the homes of {{count}} listers.',
    unblock: 'Show them again',
  },
  legal: {
    title: 'Privacy and terms',
    credits:
      'Town names and positions: GeoNames (CC BY 4.0). Furniture models in the sign-in picture: Scopia and Blend Swap contributors (CC BY 3.0).',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a new code to sign in again. Your bookings and listings stay in your account.',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete your data?',
    message:
      'You are signed out at once and your reservations end. We erase your profile, listings, photos, saved homes and alerts. This cannot be undone.',
    retainedTitle: 'What we keep',
    retained:
      'The amount, date and receipt of each payment, without your name or number. If a payment, dispute or refund is still open, we keep what we need until it is settled. For a year, a scrambled form of your number stays linked to past disputes and listing decisions.',
  },
  help: {
    title: 'Help and refunds',
    email: 'Email us',
    bookingQuestion: 'How does booking work?',
    bookingAnswer:
      'You pay a small fee by M-Pesa. The home is then reserved for you, and you get its contacts, exact pin and directions. The fee is not part of the rent.',
    verifiedQuestion: 'What does Verified mean?',
    refundQuestion: 'How do I get a refund?',
    refundAnswer:
      'If the home is already let, not as listed or has wrong contacts, if nobody answers or comes, or if you are asked for a viewing fee, open the booking and tap Report problem within {{duration}} of paying. A verifier decides, and we send refunds to the number that paid.',
    refundAnswerWithoutDuration:
      'If the home is already let, not as listed or has wrong contacts, if nobody answers or comes, or if you are asked for a viewing fee, open the booking and tap Report problem before the reservation ends. A verifier decides, and we send refunds to the number that paid.',
    missingBookingQuestion: 'I paid and got nothing',
    missingBookingAnswer:
      'M-Pesa can take a few minutes to confirm, so look in My Bookings first. Every payment ends as a reservation or a refund. If yours has not, email us the M-Pesa receipt.',
  },
} as const;
