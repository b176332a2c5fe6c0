import { toMsisdn } from '@house-hunting/domain/phones/phone-number';
import { createTransport } from 'nodemailer';
import type { SmsConfig } from '../config/config.ts';
import { isLoopbackUrl } from '../config/loopback.ts';

export interface SmsSender {
  sendSms(phone: string, text: string): Promise<void>;
}

const SMTP_TIMEOUT_MS = 8000;

export function createSmtpSmsSender({ smtpUrl, fromAddress, gatewayAddress }: SmsConfig): SmsSender {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: !isLoopbackUrl(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSms(phone, text) {
      const to = gatewayAddress.replace('{phone}', toMsisdn(phone));
      await transport.sendMail({ from: fromAddress, to, text }).catch((error) => {
        // The original error can quote the recipient, so it must reach neither the log nor the job table.
        throw new Error(`SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`);
      });
    },
  };
}
