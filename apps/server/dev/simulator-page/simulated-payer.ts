import { setTimeout } from 'node:timers/promises';
import type { BackgroundTasks } from '../../src/jobs/background-tasks.ts';
import type { DarajaSimulator } from '../daraja-simulator/daraja-simulator.ts';
import { PAYMENT_OUTCOMES, type OutcomeName, type PaymentOutcome } from './payment-outcomes.ts';

export interface SimulatedPayer {
  /** Applies to one prompt, then returns to `DEFAULT_OUTCOME_NAME`. */
  nextOutcomeName: OutcomeName;
}

const DEFAULT_OUTCOME_NAME = 'success';

/** Answers every later prompt that `daraja` receives. */
export function startSimulatedPayer(
  daraja: DarajaSimulator,
  backgroundTasks: BackgroundTasks,
  waitForDelay: (delayMs: number) => Promise<void> = setTimeout,
): SimulatedPayer {
  const payer: SimulatedPayer = { nextOutcomeName: DEFAULT_OUTCOME_NAME };

  async function applyOutcome(bookingId: string, outcome: PaymentOutcome): Promise<void> {
    if (outcome.resultCode === undefined) return;

    await waitForDelay(outcome.answerDelayMs);
    const isAlreadyAnswered = daraja.getPrompt(bookingId).resultCode !== undefined;
    if (isAlreadyAnswered) return;

    daraja.completePrompt(bookingId, outcome.resultCode);
    for (const delayMs of outcome.callbackDelaysMs) {
      await waitForDelay(delayMs);
      await daraja.sendCallback(bookingId);
    }

    const { debit } = daraja.getPrompt(bookingId);
    if (debit && outcome.isConfirmed && daraja.paybill.confirmationUrl) await daraja.sendConfirmation(debit);
  }

  daraja.onPrompt = async ({ accountReference }) => {
    const outcome = PAYMENT_OUTCOMES[payer.nextOutcomeName];
    payer.nextOutcomeName = DEFAULT_OUTCOME_NAME;
    const task = backgroundTasks.addTask(applyOutcome(accountReference, outcome));
    if (outcome.answerDelayMs === 0) await task;
  };
  return payer;
}
