export const bookingParts = {
  statuses: {
    initiated: 'Waiting for payment',
    awaiting_pin: 'Waiting for payment',
    paid: 'Active',
    failed: 'Payment failed',
    expired: 'Reservation ended',
    disputed: 'Disputed',
    refunded: 'Refunded',
  },
  paymentReversed: 'Payment reversed',
  refundApproved: 'Refund approved',
  disputeReasons: {
    wrong_contacts: 'Wrong contacts',
    already_let: 'Already let',
    no_answer: 'Nobody answered or came',
    fee_demanded: 'Asked for a viewing fee',
    not_as_listed: 'Not as listed',
    other: 'Something else',
    listing_unavailable: 'The home was taken before the payment arrived',
    listing_changed: 'The listing changed before the payment arrived',
    listing_removed: 'The listing was removed during the reservation',
    amount_mismatch: 'The amount paid was not the booking fee',
    late_payment: 'The payment arrived too late to reserve the home',
    already_booked: 'This home was paid for twice',
    seeker_deleted: 'The account was deleted before the payment arrived',
    unknown: 'Another reason',
  },
  failReasons: {
    cancelled: {
      title: 'Payment cancelled',
      advice: 'The M-Pesa prompt was cancelled. Retry when you are ready.',
    },
    insufficient_balance: {
      title: 'Not enough in M-Pesa',
      advice: 'Top up and retry, or pay from another number.',
    },
    daily_limit: {
      title: 'M-Pesa daily limit reached',
      advice: 'Try tomorrow, or pay from another number.',
    },
    repeated_payment: {
      title: 'Too soon after your last payment',
      advice: 'M-Pesa blocks the same amount twice in a row. Wait 2 minutes, then retry.',
    },
    phone_busy: {
      title: 'M-Pesa is busy on that phone',
      advice: 'Finish the other M-Pesa transaction, wait a minute, then retry.',
    },
    prompt_expired: {
      title: 'The prompt expired',
      advice: 'Retry, and enter your PIN as soon as the prompt appears.',
    },
    phone_unreachable: {
      title: 'No answer from the phone',
      advice: 'Check that it is on, unlocked and has signal, then retry.',
    },
    wrong_pin: {
      title: 'Wrong M-Pesa PIN',
      advice: 'Retry and enter your PIN again.',
    },
    pin_locked: {
      title: 'Your M-Pesa PIN is locked',
      advice: 'Call Safaricom on 100 to unlock it, or pay from another number.',
    },
    invalid_phone: {
      title: 'That number is not active on M-Pesa',
      advice: 'Use a Safaricom number with an active M-Pesa account.',
    },
    provider_error: {
      title: "M-Pesa couldn't take the payment",
      advice: 'The problem is not with your phone. Try again later.',
    },
    provider_unavailable: {
      title: 'M-Pesa is not responding, try later',
      advice: 'No prompt was sent.',
    },
    push_unanswered: {
      title: 'M-Pesa is not responding, try later',
      advice: 'If M-Pesa sent you a receipt, do not pay again. We will reserve the home or refund you.',
    },
    unknown_result: {
      title: 'Payment not confirmed',
      advice: 'If M-Pesa sent you a receipt, do not pay again. We will reserve the home or refund you.',
    },
    timeout: {
      title: 'Payment timed out',
      advice: 'If M-Pesa sent you a receipt, do not pay again. We will reserve the home or refund you.',
    },
  },
  contacts: {
    greeting: 'Hello, I reserved "{{listingTitle}}" on House Hunting (booking {{bookingId}}). When can I view it?',
    copied: 'Number copied',
    copy: 'Copy number of {{name}}',
    whatsApp: 'WhatsApp {{name}}',
    call: 'Call {{name}}',
    callShort: 'Call',
    answers: {
      own_number: "Lister's own number",
      confirmed: 'Confirmed by SMS',
      waiting: 'No answer to our SMS yet',
      not_asked: 'Not asked by SMS',
    },
    declined: '{{name}} ({{role}}) declined to be listed',
    declinedMessage: 'We removed the number at their request.',
    empty: 'No contact is left',
    emptyMessage: 'The listing cannot go live until a contact is added.',
  },
  receipt: {
    code: 'M-Pesa receipt',
    notReceived: 'Not received yet',
    bookingNumber: 'Booking number',
    paid: 'Paid',
  },
  verification:
    "A member of our team checked the listing's photos, rent, pin and contact details. We have not visited the home.",
  depositWarning: {
    title: 'Pay nothing else before you view',
    message: 'The fee is not part of the rent. Never send a deposit for a home you have not seen.',
  },
} as const;
