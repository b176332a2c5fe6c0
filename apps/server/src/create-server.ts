import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.ts';
import { registerAuthentication } from './http/authentication.ts';
import { createErrorHandler, registerErrorHandlers } from './http/error-handlers.ts';
import { limitBodyValues } from './http/limit-body-values.ts';
import { registerLoadShedding } from './http/load-shedding.ts';
import { trackRequestCompletion } from './http/request-completion.ts';
import { registerRequestLimits } from './http/request-limits.ts';
import { requireHttps } from './http/require-https.ts';
import type { Server } from './http/server.ts';
import { UrlOmittingLogController } from './logger.ts';
import { registerAuthRoutes } from './modules/auth/auth-routes.ts';
import { registerBookingRoutes } from './modules/bookings/booking-routes.ts';
import { registerDisputeRoutes } from './modules/bookings/disputes/dispute-routes.ts';
import { registerPaybillRoutes } from './modules/bookings/payments/paybill-routes.ts';
import { registerPaymentRoutes } from './modules/bookings/payments/payment-routes.ts';
import { registerRefundRoutes } from './modules/bookings/refunds/refund-routes.ts';
import { registerViewingRoutes } from './modules/bookings/viewings/viewing-routes.ts';
import { registerCommuteRoutes } from './modules/commutes/commute-routes.ts';
import { registerHealthRoutes } from './modules/health/health-routes.ts';
import { registerImportRoutes } from './modules/imports/import-routes.ts';
import { registerListingRoutes } from './modules/listing-management/listing-routes.ts';
import { registerListingReportRoutes } from './modules/listing-reports/listing-report-routes.ts';
import { registerModerationRoutes } from './modules/moderation/moderation-routes.ts';
import { registerNotificationRoutes } from './modules/notifications/notification-routes.ts';
import { registerOverviewRoutes } from './modules/overview/overview-routes.ts';
import { registerLinkRoutes } from './modules/pages/links/link-routes.ts';
import { registerPageRoutes } from './modules/pages/page-routes.ts';
import { registerStaticRoutes } from './modules/pages/static-routes.ts';
import { registerPhotoRoutes } from './modules/photos/photo-routes.ts';
import { registerPrivacyRoutes } from './modules/privacy/privacy-routes.ts';
import { registerListerRoutes } from './modules/reviews/listers/lister-routes.ts';
import { registerReviewRoutes } from './modules/reviews/review-routes.ts';
import { registerSavedListingRoutes } from './modules/saved-listings/saved-listing-routes.ts';
import { registerSearchAlertRoutes } from './modules/search-alerts/search-alert-routes.ts';
import { registerSearchRoutes } from './modules/search/search-routes.ts';
import { registerSettingsRoutes } from './modules/settings/settings-routes.ts';
import { registerAccountRoutes } from './modules/users/account-routes.ts';

const MAX_JSON_BODY_BYTES = 64 * 1024;
// Covers a page of results. At this size a stream and the thread pool cost more than the compression itself.
const MAX_SYNC_COMPRESSION_BYTES = 32 * 1024;
// The time to receive a whole request. The app allows a photo upload 120 s.
const REQUEST_TIMEOUT_MS = 120_000;
// Closes a connection that transfers nothing during a request, such as an upload that withholds its last byte.
const INACTIVITY_TIMEOUT_MS = 60_000;
// A comparison's link has four ids in one parameter.
const MAX_PATH_PARAMETER_LENGTH = 200;

const ROUTE_MODULES = [
  registerAccountRoutes,
  registerAuthRoutes,
  registerBookingRoutes,
  registerDisputeRoutes,
  registerHealthRoutes,
  registerImportRoutes,
  registerLinkRoutes,
  registerListerRoutes,
  registerListingReportRoutes,
  registerListingRoutes,
  registerModerationRoutes,
  registerNotificationRoutes,
  registerOverviewRoutes,
  registerPageRoutes,
  registerPaybillRoutes,
  registerPaymentRoutes,
  registerPhotoRoutes,
  registerPrivacyRoutes,
  registerRefundRoutes,
  registerReviewRoutes,
  registerSavedListingRoutes,
  registerSearchAlertRoutes,
  registerSearchRoutes,
  registerCommuteRoutes,
  registerSettingsRoutes,
  registerStaticRoutes,
  registerViewingRoutes,
];

export function createServer(dependencies: Dependencies): Server {
  const { config, clock, logger } = dependencies;
  const server: Server = Fastify({
    https: config.tls ?? null,
    trustProxy: config.trustedProxy,
    loggerInstance: logger as Server['log'],
    logController: new UrlOmittingLogController(),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    frameworkErrors: createErrorHandler(config),
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    // Daraja does not retry a callback, so one that arrives during shutdown must be served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(server, config);

  server.addHook('onRequest', async (request, reply) => {
    reply.headers({ 'x-request-id': request.id, 'x-server-time': clock.now().getTime(), 'cache-control': 'no-store' });
  });
  // Before the other hooks, so that a shed request costs as little as possible.
  registerLoadShedding(server, clock);
  trackRequestCompletion(server);

  server.register(helmet, {
    // Photos are public, and other origins embed them in link previews.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // A page's URLs already have the scheme of `publicUrl`, which is HTTP in development.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  server.register(compress, { globalDecompression: false, syncThreshold: MAX_SYNC_COMPRESSION_BYTES });
  if (config.trustedProxy) server.addHook('onRequest', requireHttps);
  registerAuthentication(server, dependencies);
  registerRequestLimits(server);
  server.addHook('preValidation', limitBodyValues);

  for (const registerRoutes of ROUTE_MODULES) {
    server.register(async (scope: Server) => registerRoutes(scope, dependencies));
  }
  return server;
}
