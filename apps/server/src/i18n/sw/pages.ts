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
  listing: {
    summary: '{{rent}} kwa mwezi · {{area}}',
    perMonth: '/\u00a0mwezi',
    photo: 'Picha {{photoNumber}}',
    verified: 'Imethibitishwa',
    vacancy: {
      today: 'Ilithibitishwa iko wazi leo',
      yesterday: 'Ilithibitishwa iko wazi jana',
      days: 'Ilithibitishwa iko wazi siku {{count}} zilizopita',
    },
    vacantCount: 'Nyumba\u00a0{{count}} ziko wazi',
    listerRoles: {
      landlord: 'Imetangazwa na landlord',
      caretaker: 'Imetangazwa na caretaker',
      agent: 'Imetangazwa na agent',
    },
    noDeposit: 'Deposit haijatajwa',
    moveInCost: '{{amount}} ili kuhamia',
    amenities: 'Huduma',
    about: 'Kuhusu nyumba hii',
    reserved: {
      title: 'Imehifadhiwa — angalia tena baadaye',
      detail: 'Kuna mtu ameihifadhi hadi {{time}}. Bonyeza moyo kwa app, tutakuambia ikiwa wazi tena.',
      previewTitle: 'Imehifadhiwa: {{title}}',
    },
    paying: {
      title: 'Kuna mtu anailipia nyumba hii sasa hivi',
      detail: 'Angalia tena baada ya dakika 2 uone kama bado iko wazi.',
    },
  },
  facts: {
    titles: { water: 'Maji', toilet: 'Choo', stage: 'Stage', lift: 'Lifti', furniture: 'Fanicha', calendar: 'Kuhamia' },
    oneRoom: 'Chumba kimoja',
    walk: 'Dakika {{count}} kwa miguu',
    inBlock: 'Iko kwenye jengo',
    stairsOnly: 'Hakuna, ngazi pekee',
    fromDate: 'Kuanzia {{date}}',
    now: 'Sasa',
  },
  costs: {
    title: 'Utakacholipa',
    rent: 'Kodi',
    charges: 'Maji, takataka, service',
    monthly: 'Kila mwezi',
    deposit: 'Deposit',
    agentFee: 'Ada ya agent',
    moveIn: 'Ili kuhamia',
    none: 'Hakuna',
  },
  feedback: {
    title: 'Walioiona wanasema',
    ratio: '{{yesCount}} kati ya {{answerCount}}',
    matchedPhotos: 'Iko kama kwa picha',
    hadWater: 'Maji yalitoka',
    wasFeeDemanded: 'Waliitishwa ada ya kuiona',
  },
  trust: {
    refundTitle: 'Ada yako imelindwa',
    refundSummary: 'Dai kurudishiwa {{fee}} zako ukikuta nyumba imechukuliwa.',
    title: 'Kabla ya kuhifadhi',
    bookingTitle_one: '{{fee}} inakuhifadhia nyumba kwa lisaa {{count}}',
    bookingTitle_other: '{{fee}} inakuhifadhia nyumba kwa masaa {{count}}',
    booking:
      'Unalipa kwa M-Pesa, kwenye app pekee. Kisha unapata namba za simu, pini kamili ya ramani na wakati wa kuona nyumba.',
    claimTitle: 'Kukiwa na tatizo',
    claim:
      'Imeshachukuliwa, si kama ilivyotangazwa, hakuna anayejibu, au umeitishwa ada ya kuiona? Ripoti kabla booking yako iishe ili udai kurudishiwa {{fee}} zako.',
    verifiedTitle: 'Ilithibitishwa {{date}}',
    verified:
      'Mkaguzi wetu ameangalia picha, kodi, pini ya ramani na namba za simu za tangazo hili. Hatujaitembelea nyumba.',
    depositTitle: 'Usilipe pesa zingine kabla ya kuona nyumba',
    deposit: 'Ada hii si sehemu ya kodi. Usitume kamwe deposit ya nyumba ambayo hujaiona.',
  },
  gone: {
    unconfirmed: {
      title: 'Huenda nyumba hii haiko wazi tena',
      detail: 'Imefichwa hadi mtangazaji athibitishe kwamba bado iko wazi, kwa hivyo huwezi kuihifadhi sasa.',
    },
    underReview: {
      title: 'Nyumba hii inakaguliwa',
      detail: 'Maelezo yake yamebadilika, na tunayakagua. Tukiyakubali, itarudi kwa link hii.',
    },
    let: { title: 'Nyumba hii imechukuliwa', detail: 'Ikiwa wazi tena, itarudi kwa link hii.' },
    removed: { title: 'Nyumba hii haitangazwi tena', detail: 'Huwezi kuihifadhi. Usimlipe mtu yeyote kwa ajili yake.' },
    comparison: {
      title: 'Nyumba hizi hazitangazwi kwa sasa',
      detail: 'Huwezi kuzihifadhi. Usimlipe mtu yeyote kwa ajili ya nyumba hizi.',
    },
  },
  alternatives: { similar: 'Nyumba kama hii zilizo karibu', newest: 'Nyumba mpya zaidi' },
  comparison: {
    title_one: 'Nyumba {{count}} ya kulinganisha',
    title_other: 'Linganisha nyumba {{count}}',
    reserved: 'Imehifadhiwa',
    previewLine: '{{area}}, {{rent}}',
    reservedPreviewLine: '{{area}}, {{rent}} (imehifadhiwa)',
  },
} as const;
