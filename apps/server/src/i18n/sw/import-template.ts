export const importTemplate = {
  fileName: 'nyumba-zangu.csv',
  building: 'Mfano Court',
  deposit: 'Mwezi 1',
  amenities: 'Borehole, parking, stima ya token',
  arrivalNote: 'Geti la bluu mkabala na kituo cha mafuta',
} as const;
