import { getDemoListing } from '../../../apps/server/dev/demo-data/demo-listings.ts';

export const PIN_PROMPT = 'Check your phone and enter your PIN';

export function getLatestBookingId(server) {
  return server.daraja.prompts.at(-1).accountReference;
}

export async function openDemoBooking(app, seeker, listingKey) {
  await app.launchApp(seeker);
  await app.openTab('My Bookings');
  await app.tapButton(new RegExp(getDemoListing(listingKey).title));
}
