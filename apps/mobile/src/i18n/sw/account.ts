export const account = {
  title: 'Akaunti',
  savedHomes: 'Nyumba ulizopenda',
  searchAlerts: 'Alert za nyumba',
  language: 'Lugha',
  languageNote: 'App na SMS tunazokutumia zitatumia lugha hii.',
  exportData: 'Download data yangu',
  preparingExport: 'Inaandaliwa…',
  profile: {
    addName: 'Weka jina lako',
    edit: 'Badili',
  },
  name: {
    firstTitle: 'Unaitwa nani?',
    title: 'Badilisha jina',
    purpose: 'Ukihifadhi nyumba, tunampa mtangazaji jina lako ili ajue nani anakuja.',
    label: 'Jina lako',
    continue: 'Endelea',
    skip: 'Ruka kwa sasa',
  },
  dataSaver: {
    title: 'Okoa bundles',
    on: 'Imewashwa',
    off: 'Imezimwa',
    message: 'Picha zinakuja zikiwa ndogo, na ramani inafunguka ukiibonyeza tu, ili bundles zako zikae zaidi.',
    toggle: 'Okoa bundles zangu',
  },
  blockedUsers: {
    title: 'Watangazaji uliowaficha',
    message_one: 'Umeficha nyumba za mtangazaji {{count}}.',
    message_other: 'Umeficha nyumba za watangazaji {{count}}.',
    unblock: 'Zionyeshe tena',
  },
  legal: {
    title: 'Faragha na masharti',
    credits:
      'Majina ya miji na mahali ilipo: GeoNames (CC BY 4.0). Fanicha kwenye picha ya kuingia: Scopia na wachangiaji wa Blend Swap (CC BY 3.0).',
  },
  signOut: {
    action: 'Toka',
    title: 'Utoke kwenye akaunti?',
    message: 'Utahitaji code mpya ili uingie tena. Booking na matangazo yako yatabaki kwenye akaunti yako.',
  },
  deletion: {
    action: 'Futa data yangu',
    title: 'Ufute data yako?',
    message:
      'Utatolewa kwenye akaunti papo hapo na booking zako zitaisha. Tutafuta maelezo yako, matangazo, picha, nyumba ulizopenda na alert. Huwezi kuzirudisha.',
    retainedTitle: 'Tunachobaki nacho',
    retained:
      'Kiasi, tarehe na risiti ya kila malipo, bila jina wala namba yako. Kama kuna malipo, malalamiko au pesa za kurudishwa ambazo hazijakamilika, tunabaki na tunachohitaji hadi zikamilike. Kwa mwaka mmoja, namba yako iliyofichwa isisomeke inabaki imeunganishwa na malalamiko na maamuzi ya matangazo ya zamani.',
  },
  help: {
    title: 'Msaada na refund',
    email: 'Tutumie email',
    bookingQuestion: 'Booking inafanyaje kazi?',
    bookingAnswer:
      'Unalipa ada ndogo kwa M-Pesa. Kisha tunakuhifadhia nyumba, na unapata namba za simu, pini kamili ya ramani na maelekezo. Ada hii si sehemu ya kodi.',
    verifiedQuestion: '“Imethibitishwa” inamaanisha nini?',
    refundQuestion: 'Nitarudishiwaje pesa?',
    refundAnswer:
      'Kama nyumba imeshachukuliwa, si kama ilivyotangazwa, namba za simu si sahihi, hakuna anayejibu au kufika, au umeitishwa ada ya kuiona, fungua booking ubonyeze Ripoti tatizo ndani ya {{duration}} tangu ulipe. Mkaguzi ataamua, na akikubali tunarudisha pesa kwa namba iliyolipa.',
    refundAnswerWithoutDuration:
      'Kama nyumba imeshachukuliwa, si kama ilivyotangazwa, namba za simu si sahihi, hakuna anayejibu au kufika, au umeitishwa ada ya kuiona, fungua booking ubonyeze Ripoti tatizo kabla booking iishe. Mkaguzi ataamua, na akikubali tunarudisha pesa kwa namba iliyolipa.',
    missingBookingQuestion: 'Nimelipa na sijapata kitu',
    missingBookingAnswer:
      'M-Pesa inaweza kuchukua dakika chache kuthibitisha, kwa hivyo angalia kwanza kwenye Booking. Kwa kila malipo, tunakuhifadhia nyumba au tunakurudishia pesa. Kama hujapata lolote, tutumie risiti ya M-Pesa kwa email.',
  },
} as const;
