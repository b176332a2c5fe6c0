import { expect } from '@playwright/test';
import { createApprovedListing, createUser } from '../../apps/server/test/support/factories.ts';
import { test } from '../support/app-test.ts';
import { grantClipboardAccess, readClipboard } from './support/device.ts';

test('Share sends a link to a page that previews the listing and opens the app', async ({ app, server }) => {
  const listing = await createApprovedListing(server);
  // Without the Web Share API, the preview copies the shared text.
  await grantClipboardAccess(app);
  await app.page.addInitScript('delete Navigator.prototype.share');
  await app.launchApp(await createUser(server), { listingId: listing.id });

  await app.tapButton('Share');
  await expect.poll(() => readClipboard(app)).toContain(listing.title);
  await app.page.goto((await readClipboard(app)).split('\n').at(-1));

  await expect(app.page.locator('meta[property="og:title"]')).toHaveAttribute('content', listing.title);
  await expect(app.getByRole('heading', listing.title)).toBeVisible();
  await expect(app.getByRole('img', 'Photo 1')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(app.getByRole('link', 'Open in the app')).toHaveAttribute('href', `househunting://homes/${listing.id}`);
});
