export const addListing = {
  heading: 'How would you like to start?',
  form: { title: 'Step by step', detail: 'Photos first. About 3 minutes.' },
  import: { title: 'Import a spreadsheet', detail: 'Add or update many homes' },
} as const;
