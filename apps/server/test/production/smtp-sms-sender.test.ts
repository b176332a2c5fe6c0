import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { INBOX_GATEWAY_ADDRESS, SmtpInbox } from '../../dev/smtp-inbox.ts';
import { createSmtpSmsSender } from '../../src/integrations/smtp-sms-sender.ts';

const PHONE = '+254712345678';

const it = test.extend('inbox', async ({}, { onCleanup }) => {
  const inbox = new SmtpInbox();
  await inbox.startServer();
  onCleanup(() => inbox.stopServer());
  return inbox;
});

/** Starts an SMTP server with the given handlers, and returns its URL. */
async function startGateway(handlers) {
  const gateway = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  await new Promise((resolve) => gateway.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => new Promise((resolve) => gateway.close(resolve)));
  return `smtp://127.0.0.1:${gateway.server.address().port}`;
}

function sendSms(smtpUrl, { text = 'Hello', timeoutMs } = {}) {
  const sender = createSmtpSmsSender({
    smtpUrl,
    fromAddress: 'sms@example.com',
    gatewayAddress: INBOX_GATEWAY_ADDRESS,
  });
  return sender.sendSms(PHONE, text, timeoutMs);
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

it('sends a long text unencoded, on one line', async () => {
  const text = 'House Hunting: a = b. '.repeat(7).trim();
  let message;
  const smtpUrl = await startGateway({
    async onData(stream, _session, callback) {
      message = await readText(stream);
      callback();
    },
  });

  await sendSms(smtpUrl, { text });

  expect(message).toContain('Content-Transfer-Encoding: 7bit');
  expect(message.split('\r\n\r\n')[1]).toBe(`${text}\r\n`);
});

it('treats a timeout after the transmission as sent', async ({ inbox }) => {
  inbox.isWithholdingAcknowledgement = true;

  await sendSms(inbox.smtpUrl, { timeoutMs: 1500 });

  expect(inbox.listTexts(PHONE)).toEqual(['Hello']);
});

it('fails on a timeout before the transmission', async () => {
  const smtpUrl = await startGateway({ onRcptTo() {} });

  await expect(sendSms(smtpUrl, { timeoutMs: 500 })).rejects.toThrow('code=EABORT');
});

it('fails on a refusal after the transmission', async () => {
  const smtpUrl = await startGateway({
    onData: (stream, _session, callback) => stream.resume().once('end', () => callback(new Error('No credit'))),
  });

  await expect(sendSms(smtpUrl)).rejects.toThrow('responseCode=450');
});
