export const pages = {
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
