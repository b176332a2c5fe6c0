import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import { binaryBodySchema } from '../../http/binary-body.ts';
import { HttpError } from '../../http/http-error.ts';
import type { Server } from '../../http/server.ts';
import { FONT_FILES } from './page-fonts.ts';

/** The Android package and the iOS bundle identifier in `apps/mobile/app.config.ts`. */
const APP_ID = 'ke.househunting.app';
// Each `?` matches one character, so a truncated link stays in the browser, which explains it.
const LISTING_ID_GLOB = '????????-????-????-????-????????????';
const APP_PATH_GLOBS = [`/homes/${LISTING_ID_GLOB}*`, `/compare/${LISTING_ID_GLOB}*`];

const FONT_CACHE_CONTROL = 'public, max-age=31536000, immutable';
// These responses come from memory. A shed association file would leave an installation without its links.
const config = { isPublic: true, workload: 'unlimited' } as const;

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);
const siteAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(z.object({ appIDs: z.array(z.string()), components: z.array(z.object({ '/': z.string() })) })),
  }),
});

/** The pages' fonts, and the files that let the app open links. Without its setting, a file associates no app. */
export function registerStaticRoutes(server: Server, dependencies: Dependencies): void {
  server.get(
    '/.well-known/assetlinks.json',
    { config, schema: { operationId: 'getAndroidAssetLinks', response: { 200: assetLinksSchema } } },
    async () => {
      const fingerprints = dependencies.config.publishedApp?.androidFingerprints;
      if (!fingerprints) return [];
      const target = { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  );

  server.get(
    '/.well-known/apple-app-site-association',
    { config, schema: { operationId: 'getAppleSiteAssociation', response: { 200: siteAssociationSchema } } },
    async () => {
      const teamId = dependencies.config.publishedApp?.appleTeamId;
      const components = APP_PATH_GLOBS.map((glob) => ({ '/': glob }));
      return { applinks: { details: teamId ? [{ appIDs: [`${teamId}.${APP_ID}`], components }] : [] } };
    },
  );

  server.get(
    '/fonts/:name',
    {
      config,
      schema: { operationId: 'getFont', params: z.object({ name: z.string() }), response: { 200: binaryBodySchema } },
    },
    async (request, reply) => {
      const file = FONT_FILES.find(({ name }) => name === request.params.name);
      if (!file) throw new HttpError('not_found', `No such font: name=${request.params.name}`);
      return reply.type('font/woff2').header('cache-control', FONT_CACHE_CONTROL).send(file.bytes);
    },
  );
}
