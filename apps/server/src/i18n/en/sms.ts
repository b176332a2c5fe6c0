export const sms = {
  signInCode:
    '{{code}} is your House Hunting code. It works for {{minutes}} minutes. Never share it, even with our staff.',
  bookingExpiring:
    'House Hunting: your reservation of "{{title}}" ends within 2 hours, on {{dateTime}}. Booking {{bookingId}}.',
  vacancyDue_one:
    'House Hunting: still vacant? Please confirm {{count}} listing. We hide a listing {{days}} days after its last confirmation. Answer in My Listings or here: {{url}}',
  vacancyDue_other:
    'House Hunting: still vacant? Please confirm {{count}} listings. We hide a listing {{days}} days after its last confirmation. Answer in My Listings or here: {{url}}',
  contactRequest: 'House Hunting: {{lister}} listed your number for a home to let. Confirm or remove it: {{url}}',
  unnamedLister: 'A lister',
  searchAlert:
    'House Hunting: a new home matches your alert. "{{title}}", {{area}}, KES {{rent}}. Open the app to see it.',
  disputeReported:
    'House Hunting: a house hunter reported a problem with "{{title}}". Reply in My Listings before {{dateTime}}.',
} as const;
