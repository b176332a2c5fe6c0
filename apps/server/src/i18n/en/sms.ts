export const sms = {
  signInCode:
    '{{code}} is your House Hunting code. It works for {{minutes}} minutes. Never share it, even with our staff.',
  bookingExpiring:
    'House Hunting: your reservation of "{{title}}" ends within 2 hours, on {{dateTime}}. Booking {{bookingId}}.',
  vacancyDue_one:
    'House Hunting: still vacant? Open My Listings to confirm {{count}} listing. We hide a listing {{days}} days after its last confirmation.',
  vacancyDue_other:
    'House Hunting: still vacant? Open My Listings to confirm {{count}} listings. We hide a listing {{days}} days after its last confirmation.',
  searchAlert:
    'House Hunting: a new home matches your alert. "{{title}}", {{area}}, KES {{rent}}. Open the app to see it.',
  disputeReported:
    'House Hunting: a house hunter reported a problem with "{{title}}". Reply in My Listings before {{dateTime}}.',
} as const;
