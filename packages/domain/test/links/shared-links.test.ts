import { expect, it } from 'vitest';
import { getComparisonPath, getListingPath, parseSharedListingIds } from '../../src/links/shared-links.ts';

const IDS = [...'abcde'].map((digit) => `${digit.repeat(8)}-1111-4111-8111-111111111111`);
const [A, B] = IDS;

it.each([
  ['a listing link', `https://example.com${getListingPath(A)}?lang=sw`, [A]],
  ["the app's scheme", `househunting://homes/${A}`, [A]],
  ['trailing punctuation', `/homes/${A}).`, [A]],
  ['upper case', `/homes/${A.toUpperCase()}`, [A]],
  ['a truncated id', `/homes/${A.slice(0, -1)}`, []],
  ['a comparison link', getComparisonPath([B, A]), [B, A]],
  ['an encoded comma', `/compare/${A}%2C${B}`, [A, B]],
  ['a truncated comparison', getComparisonPath(IDS.slice(0, 3)).slice(0, -5), [A, B]],
  ['a repeated id', getComparisonPath([A, A, B]), [A, B]],
  ['five ids', getComparisonPath(IDS), IDS.slice(0, 4)],
  ['an id in the query', `/homes/?id=${A}`, []],
  ['another path', `/photos/${A}`, []],
])('parses %s', (_description, url, expectedIds) => {
  expect(parseSharedListingIds(url)).toEqual(expectedIds);
});
