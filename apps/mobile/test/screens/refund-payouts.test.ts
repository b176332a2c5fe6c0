import type { RefundPayout } from '@house-hunting/domain/payments/payment-schemas';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../src/api/api-error';
import { START_TIME } from '../factories';
import { createVerifierClient, renderOverview } from '../render-review';
import { advanceTime, enterText, pressButton } from '../user-actions';

const FEE_PAYOUT: RefundPayout = {
  id: 'payout-1',
  bookingId: 'BK7Q2M9X4T',
  phone: '+254712345678',
  amountKes: 1200,
  receiptCode: 'SBK7XY12AB',
  isExtraPayment: false,
  isUnmatched: false,
  accountNumber: null,
  debitedAt: START_TIME,
  createdAt: START_TIME,
  claim: null,
};
const UNMATCHED_PAYOUT = { ...FEE_PAYOUT, bookingId: '', phone: null, isUnmatched: true, accountNumber: 'RENT' };
const OTHER_CLAIM = { isOwn: false, verifierName: 'Otieno', claimedAt: START_TIME, canTakeOver: false };

async function renderRefunds(payout: RefundPayout) {
  const apiClient = createVerifierClient();
  apiClient.listRefundPayouts.mockResolvedValue({ refundPayouts: [payout], nextCursor: null });
  apiClient.claimRefundPayout.mockResolvedValue(payout);
  const app = await renderOverview(apiClient);
  await pressButton(/^Refunds to pay/);
  await advanceTime(100);
  return app;
}

it.each([
  ['Copy number', '0712345678'],
  ['Copy amount', '1200'],
])('%s copies %s', async (label, expectedText) => {
  const { device } = await renderRefunds(FEE_PAYOUT);
  await pressButton('Pay refund');

  await pressButton(label);

  expect(device.copyText).toHaveBeenCalledWith(expectedText);
});

it('shows no number when the claim is refused', async () => {
  const { apiClient } = await renderRefunds(FEE_PAYOUT);
  apiClient.claimRefundPayout.mockRejectedValue(new ApiError('payout_claimed'));

  await pressButton('Pay refund');

  expect(screen.getByText(/Another verifier is paying this refund/)).toBeOnTheScreen();
  expect(screen.queryByText(/0712/)).toBeNull();
});

it('says to reverse the receipt of a payout without a number', async () => {
  await renderRefunds(UNMATCHED_PAYOUT);

  await pressButton('Pay refund');

  expect(screen.getByText(/Reverse its receipt/)).toBeOnTheScreen();
});

it("offers no action during another verifier's recent claim", async () => {
  await renderRefunds({ ...UNMATCHED_PAYOUT, claim: OTHER_CLAIM });

  expect(screen.getByText('Otieno is paying this')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Pay refund|Take over|Assign/ })).toBeNull();
});

it('takes over an old claim after a confirmation', async () => {
  const { apiClient } = await renderRefunds({ ...FEE_PAYOUT, claim: { ...OTHER_CLAIM, canTakeOver: true } });

  await pressButton('Take over');
  await pressButton('It is not paid');

  expect(apiClient.claimRefundPayout).toHaveBeenCalledWith('payout-1', true);
});

it('reports the outcome of assigning a payment', async () => {
  const { apiClient } = await renderRefunds(UNMATCHED_PAYOUT);
  apiClient.assignUnmatchedPayment.mockResolvedValue({ outcome: 'disputed' });
  await pressButton('Assign to a booking');
  await enterText('Booking number', 'bk7q2 m9x4t');

  await pressButton('Assign payment');

  expect(screen.getByText(/it is now in Disputes/)).toBeOnTheScreen();
});
