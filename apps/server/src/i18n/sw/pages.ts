export const pages = {
  share: {
    summary: '{{rent}} kwa mwezi · {{area}}',
    coverPhoto: 'Picha kuu',
    openInApp: 'Fungua kwa House Hunting',
    advice:
      'Unahitaji app ya House Hunting ili uone picha zote na uhifadhi nyumba hii. Usitume kamwe deposit ya nyumba ambayo hujaona.',
  },
  unlisted: {
    title: 'Tangazo halipo tena',
    heading: 'Nyumba hii haitangazwi tena',
    message: 'Huenda imechukuliwa. Kuna nyumba zingine zilizothibitishwa kwenye app.',
    openApp: 'Fungua House Hunting',
  },
} as const;
