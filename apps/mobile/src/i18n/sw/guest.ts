export const guest = {
  browseFirst: 'Angalia nyumba kwanza',
  signIn: 'Ingia',
  reasons: {
    book: 'Ingia uhifadhi nyumba\u00a0hii',
    report: 'Ingia uripoti tangazo\u00a0hili',
    alert: 'Ingia upate alert\u00a0hii',
    list: 'Ingia utangaze nyumba',
    account: 'Ingia',
  },
  returnNote: 'Ni mara yako ya kwanza? Namba yako inatosha. Utaendelea ulipoachia.',
  bookings: {
    title: 'Booking zako zitakaa hapa',
    reserve: 'Ada ndogo kwa M-Pesa inakuhifadhia nyumba.',
    contacts: 'Unapata namba zake za simu, maelekezo na wakati wa kuiona.',
    refund: 'Dai ada yako irudishwe nyumba ikiwa imechukuliwa.',
  },
  listings: {
    title: 'Una nyumba iliyo wazi?',
    post: 'Itangaze bure kwa simu yako.',
    review: 'Tunakagua kila tangazo kabla lionekane.',
    contacts: 'Ni wanaoihifadhi tu wanaopata namba yako.',
  },
  notifications: {
    title: 'Jua kuhusu nyumba mapema',
    message: 'Ingia ujulishwe kuhusu nyumba mpya unazotafuta, na ulizopenda zikiwa wazi tena.',
  },
  account: {
    title: 'Unatumia app kama mgeni',
    message: 'Ingia uhifadhi nyumba, upate alert na uone ulizopenda kwenye simu yoyote.',
  },
  hiddenLister: 'Ulimficha mtangazaji huyu',
  hiddenListerMessage: 'Nyumba zake hazionekani ukitafuta.',
  mergeExcess_one: 'Unaweza kupenda hadi nyumba {{max}}, kwa hivyo {{count}} haikuongezwa kwenye akaunti yako.',
  mergeExcess_other: 'Unaweza kupenda hadi nyumba {{max}}, kwa hivyo {{count}} hazikuongezwa kwenye akaunti yako.',
} as const;
