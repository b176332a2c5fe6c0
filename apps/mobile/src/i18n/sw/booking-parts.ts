export const bookingParts = {
  statuses: {
    initiated: 'Inasubiri malipo',
    awaiting_pin: 'Inasubiri malipo',
    paid: 'Inaendelea',
    failed: 'Malipo hayakupita',
    expired: 'Booking imeisha',
    disputed: 'Ina malalamiko',
    refunded: 'Pesa zimerudishwa',
  },
  paymentReversed: 'Reversal ya M-Pesa',
  refundApproved: 'Pesa zitarudishwa',
  disputeReasons: {
    wrong_contacts: 'Namba za simu si sahihi',
    already_let: 'Imeshachukuliwa',
    no_answer: 'Hakuna aliyejibu au kufika',
    fee_demanded: 'Waliitisha ada ya kuona nyumba',
    not_as_listed: 'Si kama ilivyotangazwa',
    other: 'Jambo lingine',
    listing_unavailable: 'Nyumba ilichukuliwa kabla malipo yafike',
    listing_changed: 'Tangazo lilibadilika kabla malipo yafike',
    listing_removed: 'Tangazo liliondolewa booking ikiendelea',
    amount_mismatch: 'Kiasi kilicholipwa hakilingani na ada ya booking',
    late_payment: 'Malipo yalichelewa, nyumba haikuhifadhiwa',
    already_booked: 'Nyumba hii ililipiwa mara mbili',
    seeker_deleted: 'Akaunti ilifutwa kabla malipo yafike',
    unknown: 'Sababu nyingine',
  },
  failReasons: {
    cancelled: {
      title: 'Malipo yameghairiwa',
      advice: 'Ombi la M-Pesa lilighairiwa. Jaribu tena ukiwa tayari.',
    },
    insufficient_balance: {
      title: 'Salio la M-Pesa halitoshi',
      advice: 'Ongeza pesa ujaribu tena, au ulipe kwa namba nyingine.',
    },
    daily_limit: {
      title: 'Umefikisha limit ya M-Pesa ya leo',
      advice: 'Jaribu kesho, au ulipe kwa namba nyingine.',
    },
    repeated_payment: {
      title: 'Ni mapema mno baada ya malipo ya awali',
      advice: 'M-Pesa huzuia kiasi kilekile mara mbili mfululizo. Subiri dakika 2, kisha ujaribu tena.',
    },
    phone_busy: {
      title: 'M-Pesa inatumika kwenye simu hiyo',
      advice: 'Maliza shughuli ile nyingine ya M-Pesa, subiri dakika moja, kisha ujaribu tena.',
    },
    prompt_expired: {
      title: 'Muda wa ombi umeisha',
      advice: 'Jaribu tena, na uweke PIN yako mara tu ombi likitokea.',
    },
    phone_unreachable: {
      title: 'Simu haikujibu',
      advice: 'Hakikisha imewaka, imefunguliwa na ina network, kisha ujaribu tena.',
    },
    wrong_pin: {
      title: 'PIN ya M-Pesa si sahihi',
      advice: 'Jaribu tena na uweke PIN yako upya.',
    },
    pin_locked: {
      title: 'PIN yako ya M-Pesa imefungwa',
      advice: 'Pigia Safaricom kwa 100 waifungue, au ulipe kwa namba nyingine.',
    },
    invalid_phone: {
      title: 'Namba hiyo haitumiki kwa M-Pesa',
      advice: 'Tumia namba ya Safaricom yenye M-Pesa inayofanya kazi.',
    },
    provider_error: {
      title: 'M-Pesa imeshindwa kupokea malipo',
      advice: 'Tatizo si simu yako. Jaribu tena baadaye.',
    },
    provider_unavailable: {
      title: 'M-Pesa haijibu, jaribu baadaye',
      advice: 'Hakuna ombi lililotumwa.',
    },
    push_unanswered: {
      title: 'M-Pesa haijibu, jaribu baadaye',
      advice: 'Kama M-Pesa imekutumia risiti, usilipe tena. Tutakuhifadhia nyumba au tukurudishie pesa.',
    },
    unknown_result: {
      title: 'Malipo hayajathibitishwa',
      advice: 'Kama M-Pesa imekutumia risiti, usilipe tena. Tutakuhifadhia nyumba au tukurudishie pesa.',
    },
    timeout: {
      title: 'Muda wa malipo umeisha',
      advice: 'Kama M-Pesa imekutumia risiti, usilipe tena. Tutakuhifadhia nyumba au tukurudishie pesa.',
    },
  },
  contacts: {
    greeting:
      'Habari, nimehifadhi "{{listingTitle}}" kwenye House Hunting (booking {{bookingId}}). Naweza kuja kuiona lini?',
    copied: 'Umenakili namba',
    copy: 'Nakili namba ya {{name}}',
    whatsApp: 'Mwandikie {{name}} kwa WhatsApp',
    call: 'Mpigie {{name}}',
    callShort: 'Mpigie',
    answers: {
      own_number: 'Namba ya mtangazaji',
      confirmed: 'Amethibitisha kwa SMS',
      waiting: 'Bado hajajibu SMS yetu',
      not_asked: 'Hajaulizwa kwa SMS',
    },
    declined: '{{name}} ({{role}}) amekataa namba yake iwekwe',
    declinedMessage: 'Tumeondoa namba hiyo kama alivyoomba.',
    empty: 'Hakuna namba ya simu iliyobaki',
    emptyMessage: 'Tangazo haliwezi kwenda hewani hadi namba iongezwe.',
  },
  receipt: {
    code: 'Risiti ya M-Pesa',
    notReceived: 'Bado haijafika',
    bookingNumber: 'Booking',
    paid: 'Imelipwa',
  },
  verification:
    'Mkaguzi wetu ameangalia picha, kodi, pini ya ramani na namba za simu za tangazo hili. Hatujaitembelea nyumba.',
  depositWarning: {
    title: 'Usilipe pesa zingine kabla ya kuona nyumba',
    message: 'Ada hii si sehemu ya kodi. Usitume kamwe deposit ya nyumba ambayo hujaiona.',
  },
} as const;
