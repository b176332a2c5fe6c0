import { expect, test } from 'vitest';
import { INBOX_GATEWAY_ADDRESS, SmtpInbox } from '../../dev/smtp-inbox.ts';
import { createSmtpSmsSender } from '../../src/integrations/smtp-sms-sender.ts';

const PHONE = '+254712345678';

const it = test.extend('inbox', async ({}, { onCleanup }) => {
  const inbox = new SmtpInbox();
  await inbox.startServer();
  onCleanup(() => inbox.stopServer());
  return inbox;
});

function sendSms(smtpUrl) {
  const sender = createSmtpSmsSender({
    smtpUrl,
    fromAddress: 'sms@example.com',
    gatewayAddress: INBOX_GATEWAY_ADDRESS,
  });
  return sender.sendSms(PHONE, 'Hello');
}

it('sends without TLS to a loopback host', async ({ inbox }) => {
  await sendSms(inbox.smtpUrl);

  expect(inbox.listTexts(PHONE)).toEqual(['Hello']);
});

it.for(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'requires TLS of any other host, with the URL query "%s"',
  async (query, { inbox }) => {
    // 0.0.0.0 is not a loopback address, but it reaches the inbox, which does not offer STARTTLS.
    const smtpUrl = inbox.smtpUrl.replace('127.0.0.1', '0.0.0.0') + query;

    await expect(sendSms(smtpUrl)).rejects.toThrow('code=ETLS');
  },
);

it('omits the recipient from a delivery error', async ({ inbox }) => {
  inbox.isRejecting = true;

  await expect(sendSms(inbox.smtpUrl)).rejects.toEqual(
    new Error('SMTP delivery failed: code=EENVELOPE, responseCode=550'),
  );
});
