export const listingBatch = {
  select: 'Chagua kadhaa',
  selectAll: 'Chagua yote',
  clear: 'Acha',
  selectedCount_one: 'Umechagua {{count}}',
  selectedCount_other: 'Umechagua {{count}}',
  progress: '{{doneCount}} kati ya {{totalCount}} tayari',
  waiting: 'Ni mengi kwa mara moja. Itaendelea yenyewe ndani ya dakika moja.',
  resume: 'Endelea',
  failed_one: 'Tangazo {{count}} halikubadilishwa.',
  failed_other: 'Matangazo {{count}} hayakubadilishwa.',
  confirm: {
    action: 'Ziko wazi',
    title_one: 'Nyumba ya tangazo {{count}} bado iko wazi?',
    title_other: 'Nyumba za matangazo {{count}} bado ziko wazi?',
    message: 'Watu hulipa kuhifadhi nyumba hizi, kwa hivyo thibitisha zilizo wazi tu. Booking zilizopo zitabaki.',
    done_one: 'Umethibitisha tangazo {{count}}',
    done_other: 'Umethibitisha matangazo {{count}}',
  },
  markLet: {
    action: 'Zimechukuliwa',
    title_one: 'Nyumba za tangazo {{count}} zimechukuliwa?',
    title_other: 'Nyumba za matangazo {{count}} zimechukuliwa?',
    message:
      'Nyumba zote za kila tangazo zitaonyeshwa zimechukuliwa, na tangazo litafichwa. Unaweza kulirudisha baadaye.',
    noneTitle: 'Zilizohifadhiwa ni moja moja',
    reservedTitle_one: 'Tangazo {{count}} lenye booking litabaki lilivyo',
    reservedTitle_other: 'Matangazo {{count}} yenye booking yatabaki yalivyo',
    reservedMessage:
      'Bonyeza Imechukuliwa kwenye tangazo lenyewe useme nani aliichukua, ili anayestahili arudishiwe pesa.',
    done_one: 'Tangazo {{count}}: imechukuliwa',
    done_other: 'Matangazo {{count}}: zimechukuliwa',
  },
} as const;
