import type { Dependencies } from '../dependencies.ts';
import { registerPaymentUrls } from '../modules/bookings/payments/payment-registration-service.ts';
import { CommandError } from '../run-command.ts';
import { parsePhone } from './account-commands.ts';

export async function runRegisterPaymentUrls(dependencies: Dependencies, phoneText: string): Promise<string> {
  const { publicUrl, daraja } = dependencies.config;
  const { hasNewUrls } = await registerPaymentUrls(dependencies, parsePhone(phoneText)).catch((error: Error) => {
    throw new CommandError(`Cannot register Paybill ${daraja.shortcode} (${error.message}). Run the command again.`);
  });

  const confirmationText = hasNewUrls
    ? `Daraja sends its confirmations to ${publicUrl}.`
    : `Daraja already had URLs for it and kept them. If they are not this server's, at ${publicUrl}, delete them in the Daraja portal and run the command again.`;
  return `Paybill ${daraja.shortcode} is registered for Pull Transactions. ${confirmationText}`;
}
