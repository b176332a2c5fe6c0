import { formatKes } from '@house-hunting/domain/money/kes';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { DARAJA_FAULTS } from '../daraja-simulator/daraja-faults.ts';
import type { DarajaSimulator } from '../daraja-simulator/daraja-simulator.ts';
import type { ReceivedSms, SmtpInbox } from '../smtp-inbox.ts';
import { PAYMENT_OUTCOMES } from './payment-outcomes.ts';
import type { SimulatedPayer } from './simulated-payer.ts';

export interface Simulators {
  daraja: DarajaSimulator;
  inbox: SmtpInbox;
  payer: SimulatedPayer;
}

interface SimulatorState {
  /** Newest first. */
  messages: ReceivedSms[];
  pendingPrompts: { bookingId: string; phone: string; amount: string }[];
  /** Newest first. */
  debits: { receiptCode: string; accountNumber: string; amount: string }[];
  outcomes: { name: string; label: string }[];
  nextOutcomeName: string;
  faultNames: string[];
  queuedFaults: { endpoint: string; faultName?: string }[];
}

const MAX_MESSAGE_COUNT = 50;
const MAX_DEBIT_COUNT = 3;

export const FAULTS = { lostResponse: 'lost_response', ...DARAJA_FAULTS } as const;
export const FAULT_NAMES = Object.keys(FAULTS) as (keyof typeof FAULTS)[];

export function getSimulatorState({ daraja, inbox, payer }: Simulators): SimulatorState {
  return {
    messages: inbox.messages
      .slice(-MAX_MESSAGE_COUNT)
      .toReversed()
      .map(({ phone, text }) => ({ phone: formatPhone(phone), text })),
    pendingPrompts: daraja.prompts
      .filter((prompt) => prompt.resultCode === undefined)
      .map((prompt) => ({
        bookingId: prompt.accountReference,
        phone: formatPhone(`+${prompt.msisdn}`),
        amount: formatKes(prompt.amountKes),
      })),
    debits: daraja
      .listDebits()
      .slice(-MAX_DEBIT_COUNT)
      .toReversed()
      .map(({ receiptCode, accountReference, amountKes }) => ({
        receiptCode,
        accountNumber: accountReference,
        amount: formatKes(amountKes),
      })),
    outcomes: Object.entries(PAYMENT_OUTCOMES).map(([name, { label }]) => ({ name, label })),
    nextOutcomeName: payer.nextOutcomeName,
    faultNames: FAULT_NAMES,
    queuedFaults: Object.entries(daraja.queuedFaults).flatMap(([endpoint, faults]) =>
      faults.map((fault) => ({ endpoint, faultName: FAULT_NAMES.find((name) => FAULTS[name] === fault) })),
    ),
  };
}
