import { z } from 'zod';
import { parseWithUnknownEnums } from '../../src/api/storage/lenient-parsing';

const pagesSchema = z.array(z.object({ types: z.array(z.enum(['studio', 'room'])), floor: z.number().default(0) }));

it('keeps unknown enum values at any depth', () => {
  const pages = [{ types: ['hostel', 'room', 'villa'], floor: 2 }];

  expect(parseWithUnknownEnums(pages, pagesSchema)).toEqual(pages);
});

it('applies defaults beside an unknown enum value', () => {
  expect(parseWithUnknownEnums([{ types: ['hostel'] }], pagesSchema)).toEqual([{ types: ['hostel'], floor: 0 }]);
});

it.each([
  { defect: 'an enum value of another type', page: { types: [null] } },
  { defect: 'another error beside an unknown enum value', page: { types: ['hostel'], floor: 'second' } },
])('returns undefined for $defect', ({ page }) => {
  expect(parseWithUnknownEnums([page], pagesSchema)).toBeUndefined();
});
