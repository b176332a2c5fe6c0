export const viewingSms = {
  unnamedSeeker: 'A house hunter',
  lister: 'The lister',
  // To the lister and the contacts, in at most two segments. The link is last, so that no punctuation joins it.
  booked:
    'House Hunting: {{seeker}} reserved "{{title}}" until {{dateTime}}. Booking {{bookingId}}. Please keep it for them. Is it available? Answer: {{url}}',
  bookedWithSlot:
    'House Hunting: {{seeker}} reserved "{{title}}" until {{dateTime}} and asks to view it on {{slot}}. Booking {{bookingId}}. Answer: {{url}}',
  requested: 'House Hunting: {{seeker}} asks to view "{{title}}" on {{slot}}. Answer: {{url}}',
  agreed: 'House Hunting: {{seeker}} will come to view "{{title}}" on {{slot}}. To change it: {{url}}',
  reminder:
    'House Hunting: {{seeker}} paid to view "{{title}}" and is still waiting for your answer. Please answer today: {{url}}',
  letRequested: 'House Hunting: {{seeker}} says they took "{{title}}". If so, please mark it let: {{url}}',
  // To the lister and the contacts, in one segment.
  letRequestedInApp: 'House Hunting: {{name}} says they took "{{title}}". If so, please mark it let in My Listings.',
  otherConfirmed: 'House Hunting: {{contact}} confirmed the viewing of "{{title}}" on {{slot}}.',
  otherProposed: 'House Hunting: {{contact}} suggested {{slot}} for the viewing of "{{title}}".',
  otherAvailable: 'House Hunting: {{contact}} told {{name}} that "{{title}}" is available.',
  cancelled: 'House Hunting: the viewing of "{{title}}" on {{slot}} is cancelled. The reservation has ended.',
  // To the seeker, in one segment.
  confirmed: 'House Hunting: {{contact}} confirmed your viewing of "{{title}}" on {{slot}}. Pay no viewing fee.',
  proposed: 'House Hunting: {{contact}} suggests {{slot}} to view "{{title}}". Accept in the app, or call.',
  available: 'House Hunting: {{contact}} says "{{title}}" is available. Choose a time in the app, or call.',
  unanswered:
    'House Hunting: no answer yet about "{{title}}". We reminded them. If calls fail too, claim your fee with Report problem in the app.',
  outcomeDue: 'House Hunting: how did it go with "{{title}}"? Tell us in the app before your reservation ends.',
  taken:
    'House Hunting: "{{title}}" has been let. If you did not take it, claim your fee with Report problem in the app.',
  takenWithClaim: 'House Hunting: sorry, "{{title}}" has been let. Do not go. We are reviewing a refund of your fee.',
  letToSeeker:
    'House Hunting: "{{title}}" is marked let to you. Congratulations! Not right? Use Report problem in the app.',
} as const;
