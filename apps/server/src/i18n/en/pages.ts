export const pages = {
  app: {
    openHere: 'Open in the app',
    open: 'Open the app',
    get: 'Get the app',
  },
  brokenLink: {
    title: 'This link is incomplete',
    detail: 'Part of it may have been cut off or changed. Ask the person who sent it to share it again.',
  },
  busy: {
    title: 'Many people are here right now',
    detail: 'Wait a moment, then try again.',
  },
  failure: {
    title: "We couldn't open this page",
    detail: 'The problem is on our side. Try again in a few minutes.',
  },
  retry: 'Try again',
  share: {
    summary: '{{rent}} / month · {{area}}',
    coverPhoto: 'Cover photo',
    openInApp: 'Open in House Hunting',
    advice:
      'You need the House Hunting app to see all the photos and reserve this home. Never send a deposit for a home you have not seen.',
  },
  unlisted: {
    title: 'No longer listed',
    heading: 'This home is no longer listed',
    message: 'It may have been let. Other verified homes are in the app.',
    openApp: 'Open House Hunting',
  },
} as const;
