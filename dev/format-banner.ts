import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { renderUnicodeCompact } from 'uqr';
import { DEMO_ACCOUNTS } from '../apps/server/dev/demo-data/demo-accounts.ts';
import type { DevelopmentAddresses } from '../apps/server/dev/development-addresses.ts';

const LABEL_WIDTH = 17;

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(LABEL_WIDTH)}${value}`;
}

export function formatBanner({ expoUrl, previewUrl, simulatorUrl, publicUrl }: DevelopmentAddresses): string {
  return [
    '',
    renderUnicodeCompact(expoUrl, { border: 2 }),
    '',
    'House Hunting is running. Press Ctrl-C to stop it.',
    formatRow('Phone', `${expoUrl}  (scan the QR code)`),
    formatRow('', 'Needs Expo Go for SDK 59 (https://expo.dev/go), and on an iPhone an Expo account.'),
    formatRow('Browser preview', previewUrl),
    formatRow('Simulator page', `${simulatorUrl}  (text messages and M-Pesa)`),
    formatRow('API', publicUrl),
    '',
    'Demo accounts. Sign-in codes appear here and on the simulator page.',
    ...Object.entries(DEMO_ACCOUNTS).map(([role, { phone, displayName }]) =>
      formatRow(displayName, `${formatPhone(phone)}  ${role}`),
    ),
    '',
  ].join('\n');
}
