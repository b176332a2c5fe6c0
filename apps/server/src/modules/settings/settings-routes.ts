import { appSettingsSchema } from '@house-hunting/domain/settings/settings-schemas';
import type { Dependencies } from '../../dependencies.ts';
import type { Server } from '../../http/server.ts';
import { getBookingSettings } from './settings-repository.ts';

export function registerSettingsRoutes(server: Server, { database, config }: Dependencies): void {
  server.get(
    '/settings',
    { config: { allowsGuests: true }, schema: { operationId: 'getAppSettings', response: { 200: appSettingsSchema } } },
    async () => ({
      ...(await getBookingSettings(database)),
      mapTileUrl: config.mapTileUrl,
      supportEmail: config.supportEmail,
    }),
  );
}
