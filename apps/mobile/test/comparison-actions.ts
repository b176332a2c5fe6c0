import { pressButton, pressElement } from './user-actions';

/** Starts on Browse. */
export async function selectSavedListings(titles: string[]) {
  await pressButton('Saved homes');
  await pressButton('Compare homes');
  for (const title of titles) await pressElement('checkbox', new RegExp(title));
}

export async function compareSavedListings(titles: string[]) {
  await selectSavedListings(titles);
  await pressButton(`Compare ${titles.length} homes`);
}
