import { expect } from '@playwright/test';

/** The cards of the current screen. Only a card's accessible name contains a monthly rent. */
export function getListingCards(app) {
  return app.page.getByRole('button', { name: /KES\s[\d,]+ \/\smonth/ });
}

export function getListingCard(app, { title }) {
  return getListingCards(app).filter({ hasText: title });
}

/** Expects exactly the cards of `listings`, in that order. */
export async function expectListingCards(app, listings) {
  await expect(getListingCards(app)).toHaveText(listings.map(({ title }) => new RegExp(title)));
}

export async function expectEmptyBrowse(app) {
  await expect(app.getByRole('heading', 'No homes match.')).toBeVisible();
  await expect(app.getText('Widen the area or rent range.')).toBeVisible();
}

export function openSearch(app) {
  return app.tapButton(/^Search area or town/);
}

export async function typeSearch(app, text) {
  await openSearch(app);
  await app.fillField('Area, size or budget', text);
}

export async function submitSearch(app, text) {
  await typeSearch(app, text);
  await app.page.keyboard.press('Enter');
}
