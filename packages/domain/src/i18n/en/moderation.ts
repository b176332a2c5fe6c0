// The server stores these texts, and release 1.0.0 of the app sends them. Parsing depends on their exact wording.
export const moderation = {
  reasons: {
    unclear_photos: 'Add clear photos of the inside of the home.',
    not_own_photos: 'Use your own photos of this home.',
    wrong_costs: 'Check the rent and the deposits.',
    wrong_pin: 'Move the pin to where the home is.',
    unconfirmed_contacts: 'We could not confirm the contacts.',
    scam: 'This listing appears to be a scam.',
    already_let: 'This home is already let.',
    copied_photos: 'The photos are of another home.',
    fake_listings: 'You posted listings that are not real.',
    advance_payment: 'You asked for money before a viewing.',
    upheld_reports: 'Several reports about your listings were upheld.',
    inherited_suspension: 'An earlier account with this number was suspended.',
    payment_reversed: 'M-Pesa reversed this payment, so the money went back to the number that paid it.',
    refund_returned: 'M-Pesa returned your refund to us. We will send it again.',
  },
} as const;
