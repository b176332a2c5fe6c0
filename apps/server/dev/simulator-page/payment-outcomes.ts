export interface PaymentOutcome {
  label: string;
  /** The payer's answer. Undefined when the payer never answers. */
  resultCode?: number;
  /** With 0, the answer and its callbacks precede the push response. */
  answerDelayMs: number;
  /** One callback is sent after each delay, in sequence. */
  callbackDelaysMs: number[];
  /** Whether a C2B confirmation follows the callbacks of a payment. */
  isConfirmed: boolean;
}

const ANSWER_DELAY_MS = 4000;
// Longer than the 120 s after which the server queries a payment and times it out.
const LATE_DELAY_MS = 150_000;

function createOutcome(label: string, resultCode?: number, overrides: Partial<PaymentOutcome> = {}): PaymentOutcome {
  return { label, resultCode, answerDelayMs: ANSWER_DELAY_MS, callbackDelaysMs: [0], isConfirmed: true, ...overrides };
}

export const PAYMENT_OUTCOMES = {
  success: createOutcome('Pays after 4 s', 0),
  cancelled: createOutcome('Cancels', 1032),
  noAnswer: createOutcome('No answer'),
  wrongPin: createOutcome('Wrong PIN', 2001),
  insufficientBalance: createOutcome('Insufficient balance', 1),
  dailyLimit: createOutcome('Daily limit reached', 4),
  repeatedPayment: createOutcome('Repeated within 2 min', 17),
  phoneBusy: createOutcome('Phone busy', 1001),
  promptExpired: createOutcome('Prompt expired', 1019),
  phoneUnreachable: createOutcome('Phone unreachable', 1037),
  pinLocked: createOutcome('PIN locked', 8006),
  providerError: createOutcome('M-Pesa error', 9999),
  accountInactive: createOutcome('Account inactive', 11),
  confirmationOnly: createOutcome('Pays, only the confirmation arrives', 0, { callbackDelaysMs: [] }),
  lostCallback: createOutcome('Pays, callback and confirmation lost', 0, { callbackDelaysMs: [], isConfirmed: false }),
  lateCallback: createOutcome('Pays, callback 150 s late', 0, { callbackDelaysMs: [LATE_DELAY_MS] }),
  earlyCallback: createOutcome('Pays, callback before push response', 0, { answerDelayMs: 0 }),
  duplicateCallback: createOutcome('Pays, callback sent twice', 0, { callbackDelaysMs: [0, 1000] }),
  latePayment: createOutcome('Pays after 150 s', 0, { answerDelayMs: LATE_DELAY_MS }),
};

export type OutcomeName = keyof typeof PAYMENT_OUTCOMES;
