export const pages = {
  app: {
    openHere: 'Fungua kwa app',
    open: 'Fungua app',
    get: 'Pata app',
  },
  brokenLink: {
    title: 'Link hii haijakamilika',
    detail: 'Huenda sehemu yake imekatika au imebadilika. Mwombe aliyekutumia aitume tena.',
  },
  busy: {
    title: 'Watu ni wengi kwa sasa',
    detail: 'Subiri kidogo, kisha ujaribu tena.',
  },
  failure: {
    title: 'Tumeshindwa kufungua ukurasa huu',
    detail: 'Tatizo liko upande wetu. Jaribu tena baada ya dakika chache.',
  },
  retry: 'Jaribu tena',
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
