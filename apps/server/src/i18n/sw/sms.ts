export const sms = {
  signInCode:
    '{{code}} ni code yako ya House Hunting. Inafanya kazi kwa dakika {{minutes}}. Usimpe mtu yeyote, hata wafanyakazi wetu.',
  bookingExpiring:
    'House Hunting: booking yako ya "{{title}}" inaisha ndani ya masaa 2, {{dateTime}}. Booking {{bookingId}}.',
  vacancyDue_one:
    'House Hunting: nyumba bado iko wazi? Fungua Matangazo uthibitishe tangazo {{count}}. Tunaficha tangazo likikaa siku {{days}} bila kuthibitishwa.',
  vacancyDue_other:
    'House Hunting: nyumba bado ziko wazi? Fungua Matangazo uthibitishe matangazo {{count}}. Tunaficha tangazo likikaa siku {{days}} bila kuthibitishwa.',
  searchAlert:
    'House Hunting: nyumba mpya inalingana na alert yako. "{{title}}", {{area}}, KES {{rent}}. Fungua app uione.',
  disputeReported:
    'House Hunting: mteja ameripoti tatizo la "{{title}}". Jibu kwenye app (Matangazo) kabla ya {{dateTime}}.',
} as const;
