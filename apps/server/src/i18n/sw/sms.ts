export const sms = {
  signInCode:
    '{{code}} ni code yako ya House Hunting. Inafanya kazi kwa dakika {{minutes}}. Usimpe mtu yeyote, hata wafanyakazi wetu.',
  bookingExpiring:
    'House Hunting: booking yako ya "{{title}}" inaisha ndani ya masaa 2, {{dateTime}}. Booking {{bookingId}}.',
  vacancyDue_one:
    'House Hunting: nyumba bado iko wazi? Thibitisha tangazo {{count}}. Tunaficha tangazo likikaa siku {{days}} bila kuthibitishwa. Jibu kwenye Matangazo au hapa: {{url}}',
  vacancyDue_other:
    'House Hunting: nyumba bado ziko wazi? Thibitisha matangazo {{count}}. Tunaficha tangazo likikaa siku {{days}} bila kuthibitishwa. Jibu kwenye Matangazo au hapa: {{url}}',
  contactRequest: 'House Hunting: {{lister}} ameweka namba yako kwa tangazo la nyumba. Kubali au uiondoe: {{url}}',
  unnamedLister: 'Mtangazaji',
  searchAlert:
    'House Hunting: nyumba mpya inalingana na alert yako. "{{title}}", {{area}}, KES {{rent}}. Fungua app uione.',
  disputeReported:
    'House Hunting: mteja ameripoti tatizo la "{{title}}". Jibu kwenye app (Matangazo) kabla ya {{dateTime}}.',
} as const;
