export interface DarajaConfig {
  baseUrl: string;
  consumerKey: string;
  consumerSecret: string;
  shortcode: string;
  passkey: string;
  requestTimeoutMs: number;
  /** How long `startBooking` waits for the response to an STK push before it answers. */
  pushWaitMs: number;
}

export interface SmsConfig {
  smtpUrl: string;
  fromAddress: string;
  /** A recipient template, such as `{phone}@sms.example.com`. */
  gatewayAddress: string;
}

/** What identifies the published app. Each setting is absent until the app is in that platform's store. */
interface PublishedAppConfig {
  /** The SHA-256 fingerprints of the Android signing certificates. */
  androidFingerprints?: string[];
  appleTeamId?: string;
  playStoreUrl?: string;
  appStoreUrl?: string;
}

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  /** Has no trailing slash. */
  publicUrl: string;
  authSecret: string;
  photoDirectory: string;
  mapTileUrl: string;
  supportEmail: string;
  sms: SmsConfig;
  daraja: DarajaConfig;
  publishedApp?: PublishedAppConfig;
  tls?: { cert: Buffer; key: Buffer };
  /** Comma-separated addresses or CIDR ranges of the proxy that terminates TLS. */
  trustedProxy?: string;
}
