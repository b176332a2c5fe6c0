import { expect, onTestFinished } from 'vitest';
import { createServer } from '../../src/create-server.ts';
import { it } from '../support/server-test.ts';

const PROXY_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';

it.for([
  { url: '/legal/terms', remoteAddress: PROXY_ADDRESS, protocol: 'https', expectedStatus: 200 },
  { url: '/legal/terms', remoteAddress: PROXY_ADDRESS, protocol: 'http', expectedStatus: 403 },
  { url: '/legal/terms', remoteAddress: OTHER_ADDRESS, protocol: 'https', expectedStatus: 403 },
  { url: '/health', remoteAddress: OTHER_ADDRESS, protocol: 'http', expectedStatus: 200 },
])(
  'returns $expectedStatus for $url forwarded as $protocol by $remoteAddress',
  async ({ url, remoteAddress, protocol, expectedStatus }, { server }) => {
    const config = { ...server.dependencies.config, trustedProxy: PROXY_ADDRESS };
    const proxiedServer = createServer({ ...server.dependencies, config });
    onTestFinished(() => proxiedServer.close());

    const response = await proxiedServer.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } });

    expect(response.statusCode).toBe(expectedStatus);
  },
);
