import { z } from 'zod';
import type { DarajaConfig } from '../config/config.ts';

const codeSchema = z.union([z.string(), z.number()]).transform(String);

/** The fields that this server reads, from every Daraja response. */
const responseBodySchema = z
  .object({
    access_token: z.string(),
    expires_in: z.coerce.number(),
    ResponseCode: codeSchema,
    CheckoutRequestID: z.string(),
    ResultCode: codeSchema,
    ResponseStatus: codeSchema,
    'Response Status': codeSchema,
    Response: z.unknown(),
    errorCode: z.string(),
    errorMessage: z.string(),
  })
  .partial();

export interface DarajaResponse {
  status: number;
  /** Empty when the body is not Daraja's JSON, as in a response from its firewall. */
  body: z.infer<typeof responseBodySchema>;
}

const MAX_LOGGED_MESSAGE_LENGTH = 200;

/** For the log. Each word of `errorMessage` that has a digit is redacted, because it can be a number or a secret. */
export function formatDiagnostic({ status, body }: DarajaResponse): string {
  const errorMessage = body.errorMessage?.slice(0, MAX_LOGGED_MESSAGE_LENGTH).replace(/\S*\d\S*/g, '[redacted]');
  return `status=${status}, errorCode=${body.errorCode}, errorMessage=${errorMessage}`;
}

function parseResponseBody(text: string): DarajaResponse['body'] {
  try {
    return responseBodySchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

/** Sends a POST when `body` is given, otherwise a GET. Rejects when no response arrives. */
export async function fetchDaraja(
  config: DarajaConfig,
  path: string,
  authorization: string,
  body?: object,
): Promise<DarajaResponse> {
  const response = await fetch(new URL(path, config.baseUrl), {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization,
      'content-type': 'application/json',
      'user-agent': 'RentalHouseHunting/1.0 (booking fees)',
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(config.requestTimeoutMs),
  });
  return { status: response.status, body: parseResponseBody(await response.text()) };
}
