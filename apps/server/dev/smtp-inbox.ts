import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedSms {
  phone: string;
  text: string;
}

export const INBOX_GATEWAY_ADDRESS = '{phone}@sms.example.com';

/** An SMTP server in the place of the email-to-SMS gateway. */
export class SmtpInbox {
  smtpUrl = '';
  readonly messages: ReceivedSms[] = [];
  /** While true, every recipient is refused. */
  isRejecting = false;
  /** While true, a message is received but never acknowledged. */
  isWithholdingAcknowledgement = false;
  onMessage?: (message: ReceivedSms) => void;

  private readonly server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, callback) =>
      callback(this.isRejecting ? new Error(`Recipient refused: ${address}`) : null),
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then((mail) => {
        const message = { phone: `+${envelope.rcptTo[0]?.address.split('@')[0]}`, text: mail.text?.trim() ?? '' };
        this.messages.push(message);
        this.onMessage?.(message);
        if (!this.isWithholdingAcknowledgement) callback();
      }, callback);
    },
  });

  async startServer(): Promise<void> {
    // Without an error listener, a client that resets its connection terminates the process.
    this.server.on('error', (error: NodeJS.ErrnoException) => {
      const isClientDisconnection = error.code === 'ECONNRESET' || error.code === 'EPIPE';
      if (!isClientDisconnection) console.warn(`SMTP inbox: ${error.message}`);
    });
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    this.smtpUrl = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  stopServer(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }

  listTexts(phone: string): string[] {
    return this.messages.filter((message) => message.phone === phone).map((message) => message.text);
  }

  getSignInCode(phone: string): string {
    const text = this.listTexts(phone).findLast((candidate) => /^\d{6} /.test(candidate));
    if (!text) throw new Error(`No sign-in code was received: phone=${phone}`);
    return text.slice(0, 6);
  }
}
