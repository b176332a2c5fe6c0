export const viewingPage = {
  title: '{{name}} anataka kuona nyumba',
  reservedUntil: 'Ameihifadhi hadi {{dateTime}}.',
  unnamedSeeker: 'Mteja',
  lister: 'Mtangazaji',
  periods: {
    morning: {
      dayAndName: '{{day}} asubuhi',
      nameAndHours: 'Asubuhi, {{hours}}',
      hours: 'Saa mbili hadi saa sita (8\u00a0am\u00a0hadi\u00a012\u00a0pm)',
    },
    afternoon: {
      dayAndName: '{{day}} mchana',
      nameAndHours: 'Mchana, {{hours}}',
      hours: 'Saa sita hadi saa kumi (12\u00a0hadi\u00a04\u00a0pm)',
    },
    evening: {
      dayAndName: '{{day}} jioni',
      nameAndHours: 'Jioni, {{hours}}',
      hours: 'Saa kumi hadi saa kumi na mbili (4\u00a0hadi\u00a06\u00a0pm)',
    },
  },
  status: {
    unscheduled: { title: 'Bado hajachagua wakati', detail: '{{name}} anasubiri jibu lako.' },
    passed: { title: 'Wakati huo umepita', detail: 'Kama {{name}} hajaona nyumba, pendekeza wakati mwingine.' },
    available: {
      byYou: 'Umesema bado iko wazi',
      byContact: '{{contact}} amesema bado iko wazi',
      detail: '{{name}} ameambiwa. Atachagua wakati au apige simu.',
    },
    confirmed: {
      byYou: 'Umekubali',
      byContact: '{{contact}} amekubali',
      detail: '{{name}} atakuja. Usimwitishe ada ya kuona nyumba.',
    },
    proposed: {
      byYou: 'Umependekeza wakati huu',
      byContact: '{{contact}} amependekeza wakati huu',
      detail: 'Tutakutumia SMS {{name}} akijibu.',
    },
    agreedByPhone: 'Mmekubaliana kwa simu',
  },
  confirm: 'Sawa, aje',
  confirmAvailable: 'Ndiyo, bado iko wazi',
  reschedule: 'Wakati mwingine',
  schedule: 'Pendekeza wakati',
  call: 'Mpigie {{phone}}',
  taken: 'Nyumba imechukuliwa',
  markLet: 'Weka imechukuliwa',
  tookIt: {
    title: '{{name}} amechukua nyumba',
    detail: 'Kama ni kweli, iweke imechukuliwa ili mtu mwingine asilipe kuiona.',
  },
  slotChoice: {
    title: 'Wakati gani unakufaa?',
    detail: 'Bonyeza wakati, na tutamwuliza {{name}}.',
    empty: 'Booking inakaribia kuisha, hakuna wakati mwingine. Kubaliana na {{name}} kwa simu.',
  },
  tenant: {
    title: 'Nani amechukua nyumba?',
    detail: 'Tutaiweka imechukuliwa na booking itaisha. Kama ni mtu mwingine, tutaomba {{name}} arudishiwe pesa.',
    other: 'Mtu mwingine ameichukua',
    seeker: '{{name}} ameichukua',
  },
  ended: {
    marked_let: { title: 'Nyumba imechukuliwa', detail: 'Tumemwambia mteja asije. Huhitaji kufanya kitu kingine.' },
    let_to_seeker: {
      title: 'Nyumba imechukuliwa',
      detail: 'Hongera kwa kupata mpangaji. Huhitaji kufanya kitu kingine.',
    },
    released: { title: 'Mteja ameachilia nyumba', detail: 'Hataki nyumba hii tena, kwa hivyo usimngoje.' },
    other: { title: 'Booking imeisha', detail: 'Mteja hatakuja kuona nyumba, kwa hivyo usimngoje.' },
  },
  refusals: {
    title: 'Jibu lako halijatumwa',
    viewing_changed: 'Wakati umebadilika sasa hivi. Uangalie, kisha ujibu tena.',
    viewing_limit_reached: 'Huwezi kupendekeza wakati mwingine hapa. Kubalianeni kwa simu.',
    viewing_slot_unavailable: 'Wakati huo umepita au ni baada ya booking kuisha. Chagua mwingine.',
    other: 'Chagua jibu moja hapa chini.',
  },
} as const;
