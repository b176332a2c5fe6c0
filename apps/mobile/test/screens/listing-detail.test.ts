import { fireEvent, screen } from '@testing-library/react-native';
import { renderListingDetail } from '../render-browse';
import { pressButton } from '../user-actions';

/** Photos are decorative, so they have no role or name to query by. */
function getViewerPhoto() {
  return screen.container.queryAll(({ props }) => props.recyclingKey && props.contentFit === 'contain')[0];
}

it('tells a booker that the listing has changed since the booking', async () => {
  await renderListingDetail({ hasChangedSinceBooking: true });

  expect(screen.getByText('As you booked it')).toBeOnTheScreen();
});

it('says in which role the lister is a contact', async () => {
  await renderListingDetail({ listerRole: 'caretaker' });

  expect(screen.getByText('Listed by the caretaker')).toBeOnTheScreen();
});

it("adds the agent's fee to the move-in total", async () => {
  await renderListingDetail({ monthlyChargesKes: 0, depositKes: 24_000, contactRoles: ['agent'], agentFeeKes: 5000 });

  expect(screen.getByText('KES 53,000')).toBeOnTheScreen();
});

it("shows the carousel's size in the photo viewer when the large one fails", async () => {
  await renderListingDetail();
  await pressButton('Open photo 1');

  await fireEvent(getViewerPhoto(), 'error', { nativeEvent: { error: 'offline' } });

  expect(getViewerPhoto().props.source[0].uri).toContain('medium');
});
