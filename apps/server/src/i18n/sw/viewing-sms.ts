export const viewingSms = {
  unnamedSeeker: 'Mteja',
  lister: 'Mtangazaji',
  booked:
    'House Hunting: {{seeker}} amehifadhi "{{title}}" hadi {{dateTime}}. Booking {{bookingId}}. Tafadhali mwekee. Bado iko wazi? Jibu: {{url}}',
  bookedWithSlot:
    'House Hunting: {{seeker}} amehifadhi "{{title}}" hadi {{dateTime}}. Anataka kuiona {{slot}}. Booking {{bookingId}}. Jibu: {{url}}',
  requested: 'House Hunting: {{seeker}} anataka kuona "{{title}}" {{slot}}. Jibu: {{url}}',
  agreed: 'House Hunting: {{seeker}} atakuja kuona "{{title}}" {{slot}}. Kubadilisha: {{url}}',
  reminder:
    'House Hunting: {{seeker}} amelipa kuona "{{title}}" na bado anasubiri jibu lako. Tafadhali jibu leo: {{url}}',
  letRequested: 'House Hunting: {{seeker}} anasema amechukua "{{title}}". Kama ni kweli, iweke imechukuliwa: {{url}}',
  letRequestedInApp:
    'House Hunting: {{name}} anasema amechukua "{{title}}". Kama ni kweli, iweke imechukuliwa kwenye Matangazo.',
  otherConfirmed: 'House Hunting: {{contact}} amekubali mteja aje kuona "{{title}}" {{slot}}.',
  otherProposed: 'House Hunting: {{contact}} amependekeza mteja aje kuona "{{title}}" {{slot}}.',
  otherAvailable: 'House Hunting: {{contact}} amemwambia {{name}} kuwa "{{title}}" bado iko wazi.',
  cancelled: 'House Hunting: mteja hatakuja kuona "{{title}}" {{slot}}. Booking imeisha.',
  confirmed: 'House Hunting: {{contact}} amekubali uje kuona "{{title}}" {{slot}}. Usilipe ada ya kuona.',
  proposed: 'House Hunting: {{contact}} anapendekeza uone "{{title}}" {{slot}}. Kubali kwa app au piga simu.',
  available: 'House Hunting: {{contact}} anasema "{{title}}" bado iko wazi. Chagua wakati kwa app au piga simu.',
  unanswered:
    'House Hunting: bado hawajajibu kuhusu "{{title}}". Tumewakumbusha. Wasiposhika simu, dai ada yako kwa app: Ripoti tatizo.',
  outcomeDue: 'House Hunting: mambo yaliendaje na "{{title}}"? Tuambie kwa app kabla booking yako iishe.',
  taken: 'House Hunting: "{{title}}" imechukuliwa. Kama si wewe umeichukua, dai ada yako kwa app: Ripoti tatizo.',
  takenWithClaim: 'House Hunting: pole, "{{title}}" imechukuliwa. Usiende. Tunakagua ombi la kukurudishia ada yako.',
  letToSeeker: 'House Hunting: tumeambiwa umechukua "{{title}}". Hongera! Kama si kweli, tumia Ripoti tatizo kwa app.',
} as const;
