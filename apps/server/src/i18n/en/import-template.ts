export const importTemplate = {
  fileName: 'my-homes.csv',
  building: 'Example Court',
  deposit: '1 month',
  amenities: 'Borehole, parking, tokens',
  arrivalNote: 'Blue gate opposite the petrol station',
} as const;
