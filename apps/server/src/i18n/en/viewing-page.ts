export const viewingPage = {
  title: '{{name}} wants to see the home',
  reservedUntil: 'Reserved until {{dateTime}}.',
  unnamedSeeker: 'A house hunter',
  lister: 'The lister',
  periods: {
    morning: { dayAndName: '{{day}}, morning', nameAndHours: 'Morning, {{hours}}', hours: '8 am to 12' },
    afternoon: { dayAndName: '{{day}}, afternoon', nameAndHours: 'Afternoon, {{hours}}', hours: '12 to 4 pm' },
    evening: { dayAndName: '{{day}}, evening', nameAndHours: 'Evening, {{hours}}', hours: '4 to 6 pm' },
  },
  status: {
    unscheduled: { title: 'No time chosen yet', detail: '{{name}} is waiting to hear from you.' },
    passed: { title: 'That time has passed', detail: 'If {{name}} has not seen the home, suggest another time.' },
    available: {
      byYou: 'You said it is available',
      byContact: '{{contact}} said it is available',
      detail: '{{name}} knows, and will choose a time or call.',
    },
    confirmed: {
      byYou: 'You confirmed',
      byContact: '{{contact}} confirmed',
      detail: '{{name}} is coming. Do not ask for a viewing fee.',
    },
    proposed: {
      byYou: 'You suggested this time',
      byContact: '{{contact}} suggested this time',
      detail: 'We will text you when {{name}} answers.',
    },
    agreedByPhone: 'Agreed by phone',
  },
  confirm: 'Yes, that works',
  confirmAvailable: 'Yes, it is available',
  reschedule: 'Another time',
  schedule: 'Suggest a time',
  call: 'Call {{phone}}',
  taken: 'The home is taken',
  markLet: 'Mark it let',
  tookIt: {
    title: '{{name}} took the home',
    detail: 'If that is right, mark it let, so that nobody else pays to see it.',
  },
  slotChoice: {
    title: 'When suits you?',
    detail: 'Tap a time, and we will ask {{name}}.',
    empty: 'The reservation ends too soon for another time. Agree one with {{name}} by phone.',
  },
  tenant: {
    title: 'Who took the home?',
    detail: 'We will mark it let and end the reservation. If someone else took it, we ask for a refund for {{name}}.',
    other: 'Someone else took it',
    seeker: '{{name}} took it',
  },
  ended: {
    marked_let: {
      title: 'Marked as let',
      detail: 'We told the house hunter not to come. There is nothing more to do.',
    },
    let_to_seeker: {
      title: 'Marked as let',
      detail: 'Congratulations on your new tenant. There is nothing more to do.',
    },
    released: {
      title: 'The reservation was released',
      detail: 'The house hunter no longer wants this home, so do not wait for them.',
    },
    other: { title: 'The reservation has ended', detail: 'There is no viewing, so do not wait for the house hunter.' },
  },
  refusals: {
    title: 'Your answer was not sent',
    viewing_changed: 'The time has just changed. Check it, then answer again.',
    viewing_limit_reached: 'No more times can be suggested here. Agree one by phone.',
    viewing_slot_unavailable: 'That time has passed or is after the reservation ends. Choose another.',
    other: 'Choose one of the answers below.',
  },
} as const;
