import type { UnlockedListing } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import { screen } from '@testing-library/react-native';
import { createInMemoryApiClient } from '../create-in-memory-api-client';
import { createListing, createUnlockedListing, LISTING_TITLE } from '../factories';
import { renderSignedInApp } from '../render-app';
import { openListItem } from '../user-actions';

async function renderUnlockedDetails(details: Partial<UnlockedListing>) {
  const apiClient = createInMemoryApiClient({ listings: [createListing({ isOwner: true })] });
  apiClient.getUnlockedListing.mockResolvedValue({ ...createUnlockedListing(), ...details });
  await renderSignedInApp({ apiClient });
  await openListItem(LISTING_TITLE);
}

it("shows a contact's answer", async () => {
  await renderUnlockedDetails({ contactAnswers: [{ phone: '+254722000111', status: 'confirmed' }] });

  expect(await screen.findByText('Confirmed by SMS')).toBeOnTheScreen();
});

it('names who declined, and says when no contact is left', async () => {
  const declinedContact = { name: 'Peter Kamau', role: 'caretaker', declinedAt: '2027-01-09T06:00:00.000Z' } as const;

  await renderUnlockedDetails({ contacts: [], declinedContacts: [declinedContact] });

  expect(await screen.findByText('Peter Kamau (Caretaker) declined to be listed')).toBeOnTheScreen();
  expect(screen.getByText('No contact is left')).toBeOnTheScreen();
});
