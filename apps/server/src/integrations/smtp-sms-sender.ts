import { toMsisdn } from '@house-hunting/domain/phones/phone-number';
import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';
import type { SmsConfig } from '../config/config.ts';
import { isLoopbackUrl } from '../config/loopback.ts';

export interface SmsSender {
  /** Settles within `timeoutMs`. Rejects only when the gateway refused the message or did not receive it. */
  sendSms(phone: string, text: string, timeoutMs?: number): Promise<void>;
}

const DEFAULT_TIMEOUT_MS = 30_000;

/** Nodemailer would encode a line of over 76 characters as quoted-printable, which not every gateway decodes. */
function formatMessage(from: string, to: string, asciiText: string): string {
  const headers = new MimeNode('text/plain; charset=us-ascii')
    .setHeader({ From: from, To: to, 'Content-Transfer-Encoding': '7bit' })
    .buildHeaders();
  return `${headers}\r\n\r\n${asciiText}`;
}

export function createSmtpSmsSender({ smtpUrl, fromAddress: from, gatewayAddress }: SmsConfig): SmsSender {
  return {
    async sendSms(phone, text, timeoutMs = DEFAULT_TIMEOUT_MS) {
      const to = gatewayAddress.replace('{phone}', toMsisdn(phone));
      const transport = createTransport({ url: smtpUrl, requireTLS: !isLoopbackUrl(smtpUrl) });

      // The connection reads the message stream only after the gateway has accepted the DATA command.
      let isTransmitted = false;
      transport.use('stream', (mail, done) => {
        mail.message.processFunc((stream) => stream.once('end', () => (isTransmitted = true)));
        done();
      });

      const raw = formatMessage(from, to, text);
      await transport
        .sendMail({ envelope: { from, to }, raw, signal: AbortSignal.timeout(timeoutMs) })
        .catch((error) => {
          // A gateway that has the message and did not refuse it delivers it, so a retry would be a duplicate.
          if (isTransmitted && error.responseCode === undefined) return;
          // The original error can quote the recipient, so it must reach neither the log nor the job table.
          throw new Error(`SMTP delivery failed: code=${error.code}, responseCode=${error.responseCode}`);
        });
    },
  };
}
