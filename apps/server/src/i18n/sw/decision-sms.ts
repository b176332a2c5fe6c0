export const decisionSms = {
  approved: 'House Hunting: tangazo "{{title}}" limekubaliwa na liko hewani. Tutakutumia SMS mteja akihifadhi.',
  rejected: 'House Hunting: tangazo "{{title}}" limekataliwa. Fungua Matangazo uone sababu, urekebishe na utume tena.',
  takenDown: 'House Hunting: tumeondoa tangazo "{{title}}". Fungua Matangazo uone sababu.',
  contactDeclined:
    'House Hunting: mtu ameondoa namba yake kwa "{{title}}". Tangazo litakaguliwa tena. Angalia namba zake kwenye Matangazo.',
  refundApproved:
    'House Hunting: imekubaliwa urudishiwe KES {{amount}} za booking {{bookingId}}. Tutazituma kwa M-Pesa kwa namba iliyolipa.',
  refundDeclined:
    'House Hunting: tumekagua booking {{bookingId}} na hutarudishiwa ada. Fungua booking hiyo kwa app uone uamuzi.',
} as const;
