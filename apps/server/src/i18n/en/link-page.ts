export const linkPage = {
  title: 'Your answer',
  back: 'Go back',
  unknown: {
    title: 'This link is incomplete or too old',
    detail: 'Open the SMS again and tap the whole link. If the SMS came in two parts, wait for both.',
  },
  expired: {
    title: 'This link has expired',
    detail: 'Nothing was changed. We will send a new SMS when we need your answer.',
  },
  failure: { title: 'Something went wrong', detail: 'Go back, check the page, and try again.' },
} as const;
