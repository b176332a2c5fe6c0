import type { Clock } from '../src/clock.ts';
import type { Config } from '../src/config/config.ts';
import { SIMULATOR_CREDENTIALS } from './daraja-simulator/daraja-request-schemas.ts';
import { DarajaSimulator } from './daraja-simulator/daraja-simulator.ts';
import { INBOX_GATEWAY_ADDRESS, SmtpInbox } from './smtp-inbox.ts';

export interface SimulatedServices {
  daraja: DarajaSimulator;
  inbox: SmtpInbox;
  /** The settings that point the real Daraja client and SMS sender at the simulators. */
  config: Pick<Config, 'daraja' | 'sms' | 'authSecret' | 'supportEmail'>;
  stopServices(): Promise<void>;
}

export async function startSimulatedServices(clock: Clock): Promise<SimulatedServices> {
  const daraja = new DarajaSimulator(clock);
  const inbox = new SmtpInbox();
  await Promise.all([daraja.startServer(), inbox.startServer()]);
  return {
    daraja,
    inbox,
    config: {
      daraja: { ...SIMULATOR_CREDENTIALS, baseUrl: daraja.baseUrl, requestTimeoutMs: 20_000, pushWaitMs: 7000 },
      sms: { smtpUrl: inbox.smtpUrl, fromAddress: 'sms@example.com', gatewayAddress: INBOX_GATEWAY_ADDRESS },
      authSecret: 'development-secret-that-protects-nothing',
      supportEmail: 'support@example.com',
    },
    async stopServices() {
      await Promise.all([daraja.stopServer(), inbox.stopServer()]);
    },
  };
}
