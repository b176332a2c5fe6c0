import { getDepositChoice } from '../../src/features/listing-form/details/deposit-choices';

it.each([
  { rentKes: '8,000', depositKes: '', lastChoice: null, expectedChoice: null },
  { rentKes: '8,000', depositKes: '0', lastChoice: null, expectedChoice: 0 },
  { rentKes: '8k', depositKes: '16000', lastChoice: null, expectedChoice: 2 },
  { rentKes: '8,000', depositKes: '9,000', lastChoice: 1, expectedChoice: 'other' },
  { rentKes: '8,000', depositKes: '8,000', lastChoice: 'other', expectedChoice: 'other' },
  { rentKes: '', depositKes: '', lastChoice: 2, expectedChoice: 2 },
  { rentKes: '', depositKes: 'two', lastChoice: null, expectedChoice: 'other' },
])(
  'getDepositChoice is $expectedChoice for $rentKes and $depositKes after $lastChoice',
  ({ lastChoice, expectedChoice, ...values }) => {
    expect(getDepositChoice(values, lastChoice)).toBe(expectedChoice);
  },
);
