import { expect, it } from 'vitest';
import { getComparisonPath, getListingPath, parseSharedListingIds } from '../../src/links/shared-links.ts';

const IDS = [...'abcde'].map((digit) => `${digit.repeat(8)}-1111-4111-8111-111111111111`);
const [FIRST_ID, SECOND_ID] = IDS;

it.each([
  ['a listing link', `https://example.com${getListingPath(FIRST_ID)}?lang=sw`, [FIRST_ID]],
  ["the app's scheme", `househunting://homes/${FIRST_ID}`, [FIRST_ID]],
  ['trailing punctuation', `/homes/${FIRST_ID}).`, [FIRST_ID]],
  ['upper case', `/homes/${FIRST_ID.toUpperCase()}`, [FIRST_ID]],
  ['a truncated id', `/homes/${FIRST_ID.slice(0, -1)}`, []],
  ['a comparison link', getComparisonPath([SECOND_ID, FIRST_ID]), [SECOND_ID, FIRST_ID]],
  ['an encoded comma', `/compare/${FIRST_ID}%2C${SECOND_ID}`, [FIRST_ID, SECOND_ID]],
  ['a truncated comparison', getComparisonPath(IDS.slice(0, 3)).slice(0, -5), [FIRST_ID, SECOND_ID]],
  ['a repeated id', getComparisonPath([FIRST_ID, FIRST_ID, SECOND_ID]), [FIRST_ID, SECOND_ID]],
  ['five ids', getComparisonPath(IDS), IDS.slice(0, 4)],
  ['an id in the query', `/homes/?id=${FIRST_ID}`, []],
  ['another path', `/photos/${FIRST_ID}`, []],
])('parses %s', (_description, url, expectedIds) => {
  expect(parseSharedListingIds(url)).toEqual(expectedIds);
});
