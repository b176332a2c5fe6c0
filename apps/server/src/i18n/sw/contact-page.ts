export const contactPage = {
  unnamedLister: 'Mtangazaji',
  waiting: {
    title: 'Unakubali {{lister}} aweke namba yako?',
    detail: 'Ni wateja waliolipa kuhifadhi nyumba tu ndio wataipata. Watakupigia ili waone nyumba.',
  },
  confirmed: {
    title: 'Asante kwa kuthibitisha',
    detail: 'Tutakutumia SMS mteja akihifadhi nyumba na akitaka kuiona.',
  },
  declined: {
    title: 'Namba yako imeondolewa',
    detail: '{{lister}} hawezi kuiweka tena, na hutapata SMS zingine kuhusu nyumba zake.',
  },
  roles: { landlord: 'Umewekwa kama landlord', caretaker: 'Umewekwa kama caretaker', agent: 'Umewekwa kama agent' },
  otherListings_one: 'Namba yako iko pia kwa tangazo lingine {{count}}.',
  otherListings_other: 'Namba yako iko pia kwa matangazo mengine {{count}}.',
  notListed: 'Kwa sasa namba yako haiko kwa tangazo lake lolote. Anaweza kuiweka.',
  confirm: 'Ndiyo, nakubali',
  decline: 'Hapana, ondoa namba yangu',
  declineLater: 'Ondoa namba yangu',
  declineDetail: 'Tutaiondoa kwa matangazo yote ya {{lister}}, na tutamjulisha.',
  declineNow: 'Iondoe sasa',
  undo: 'Umeiondoa kimakosa?',
  undoDetail: 'Ukiruhusu, mwambie {{lister}} aweke namba yako tena.',
  allow: 'Ruhusu namba yangu',
  privacy: 'Tunavyotumia namba yako',
} as const;
