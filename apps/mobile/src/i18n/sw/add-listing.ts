export const addListing = {
  heading: 'Ungependa kuanza vipi?',
  form: { title: 'Hatua kwa hatua', detail: 'Picha kwanza. Kama dakika 3.' },
  import: { title: 'Leta spreadsheet', detail: 'Ongeza au badilisha nyumba nyingi' },
} as const;
