import { expect } from '@playwright/test';
import { test } from '../support/app-test.ts';
import { createListingWithPhotos } from '../support/listing-with-photos.ts';

const PHOTO_NAMES = [1, 2, 3, 4, 5].flatMap((number) => [`bedsitter-${number}`, `studio-${number}`]);

// The page must work under its own Content-Security-Policy.
test.use({ bypassCSP: false });

test('a listing with ten photos loads under 150 kB before scrolling', async ({ page, server }) => {
  const { id } = await createListingWithPhotos(server, PHOTO_NAMES);

  await page.goto(`${server.url}/homes/${id}`, { waitUntil: 'networkidle' });

  const byteCounts = await page.evaluate(() => performance.getEntries().map((entry) => entry.transferSize ?? 0));
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(150_000);
  await expect(page.getByRole('img', { name: 'Photo 1', exact: true })).not.toHaveJSProperty('naturalWidth', 0);
});

test('only the first photo loads before scrolling', async ({ page, server }) => {
  const { id } = await createListingWithPhotos(server, PHOTO_NAMES.slice(0, 2));

  await page.goto(`${server.url}/homes/${id}`, { waitUntil: 'networkidle' });

  await expect(page.getByRole('img', { name: 'Photo 2' })).toHaveJSProperty('naturalWidth', 0);
});

test('a later photo loads when it is scrolled to', async ({ page, server }) => {
  const { id } = await createListingWithPhotos(server, PHOTO_NAMES.slice(0, 4));
  await page.goto(`${server.url}/homes/${id}`);

  await page.locator('.photos a').last().scrollIntoViewIfNeeded();

  await expect(page.getByRole('img', { name: 'Photo 4' })).not.toHaveJSProperty('naturalWidth', 0);
});
