export async function launchTab(app, user, tabName) {
  await app.launchApp(user);
  await app.openTab(tabName);
}

/** A listing's row in My Listings, My Bookings or Review. */
export function getListingRow(app, { title }) {
  return app.page.getByRole('button').filter({ hasText: title });
}

/** The value beside `label` in a detail row. */
export function getDetailValue(app, label) {
  return app.getText(label).locator('xpath=following-sibling::*');
}

export async function openBooking(app, { seeker, bookedListing }) {
  await launchTab(app, seeker, 'My Bookings');
  await getListingRow(app, bookedListing).click();
}

export async function selectListingAction(app, { title }, actionLabel) {
  await app.tapButton(`Actions for ${title}`);
  await app.page.getByRole('dialog').getByRole('button', { name: actionLabel }).click();
}

/** Waits for the sheet, because the button that opens one often has the same label as the button inside it. */
export function tapSheetButton(app, sheetTitle, label) {
  return app.getByRole('dialog', sheetTitle).getByRole('button', { name: label, exact: true }).click();
}
