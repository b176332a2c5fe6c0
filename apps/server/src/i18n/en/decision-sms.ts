export const decisionSms = {
  approved: 'House Hunting: "{{title}}" is approved and live. We will text you when someone reserves it.',
  rejected: 'House Hunting: "{{title}}" was not approved. Open My Listings to see why, fix it and send it again.',
  takenDown: 'House Hunting: we took down "{{title}}". Open My Listings to see why.',
  contactDeclined:
    'House Hunting: a contact removed their number from "{{title}}". It needs a new review. Check its contacts in My Listings.',
  refundApproved:
    'House Hunting: your refund of KES {{amount}} for booking {{bookingId}} is approved. We will send it by M-Pesa to the number that paid.',
  refundDeclined:
    'House Hunting: we reviewed booking {{bookingId}} and will not refund the fee. Open the booking in the app to see the decision.',
} as const;
