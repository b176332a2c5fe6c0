import { expect, it } from 'vitest';
import {
  parseAmount,
  parseFloor,
  parseFurnishing,
  parsePhone,
  parseRentMultiple,
  parseVacantCount,
  parseWaterDays,
} from '../../src/modules/imports/rows/cell-parsers.ts';
import { parsePin } from '../../src/modules/imports/rows/parse-pin.ts';
import { parseUnitType } from '../../src/modules/imports/rows/parse-unit-type.ts';

it.each(['7500', '7,500/=', 'Ksh 7.5k', 'KES 7,500.00', '7.500,00', '7 500', "'7500", '7500 p.m.', '7,500 kwa mwezi'])(
  'reads the amount %s',
  (text) => expect(parseAmount(text)).toBe(7500),
);

it.each(['call', '7500-8500', '2,000 per night', '$300', '7.5', '-7500'])('does not read %s as an amount', (text) => {
  expect(parseAmount(text)).toBeUndefined();
});

it.each([
  ['2 months', 20_000],
  ["one month's rent", 10_000],
  ['Miezi miwili', 20_000],
  ['half a month', 5000],
  ['1.5 months', 15_000],
  ['2', 20_000],
  ['50%', 5000],
  ['12,000/=', 12_000],
  ['None', 0],
  ['1 month + 2000', undefined],
])('reads the deposit %s at a rent of 10,000 as %s', (text, expectedKes) => {
  expect(parseRentMultiple(text, 10_000)).toBe(expectedKes);
});

it.each([
  ['3', 3],
  ['3.0', 3],
  ['2 units', 2],
  ['mbili', 2],
  ['Vacant', 1],
  ['Full', 0],
  ['-', 0],
  ['from March', undefined],
  ['not available', undefined],
])('reads the vacant count %s as %s', (text, expectedCount) => {
  expect(parseVacantCount(text)).toBe(expectedCount);
});

it.each([
  ['Ground floor', 0],
  ['3rd', 3],
  ['Ghorofa ya pili', 2],
  ['top', undefined],
])('reads the floor %s as %s', (text, expectedFloor) => {
  expect(parseFloor(text)).toBe(expectedFloor);
});

it.each([
  ['Daily', 7],
  ['3 days a week', 3],
])('reads the water days %s as %s', (text, expectedCount) => {
  expect(parseWaterDays(text)).toBe(expectedCount);
});

it.each([
  ['Yes', 'full'],
  ['Semi-Furnished', 'partial'],
  ['Hapana', 'none'],
])('reads the furnishing %s as %s', (text, expectedFurnishing) => {
  expect(parseFurnishing(text)).toBe(expectedFurnishing);
});

it.each([
  '0712 345 678',
  '712345678',
  '712345678.0',
  '712,345,678',
  '7.12345678E+08',
  '2.54712345678E+11',
  '="0712345678"',
  'Joseph - 0712345678',
  '0712345678 / 0722000000',
])('reads the phone number %s', (text) => expect(parsePhone(text)).toBe('+254712345678'));

it.each(['2.54712E+11', '7.1235E+08', '071234567'])(
  'does not read %s, which lost digits, as a phone number',
  (text) => {
    expect(parsePhone(text)).toBeUndefined();
  },
);

it.each([
  '-1.205, 36.78',
  '-1,205 36,78',
  '1.205° S, 36.78° E',
  `1°12'18.0"S 36°46'48.0"E`,
  'https://www.google.com/maps/place/Acacia/@-1.3,36.9,17z/data=!3m1!4b1!8m2!3d-1.205!4d36.78',
  'https://www.google.co.ke/maps/@-1.205,36.78,17z',
  'https://www.google.com/maps/search/?api=1&query=-1.205%2C36.78',
  'https://maps.google.com/?q=-1.205,36.78',
])('reads the pin %s', (text) => expect(parsePin(text)).toEqual({ lat: -1.205, lng: 36.78 }));

it.each([
  'https://www.google.com/maps/place/Ruaka',
  'https://www.google.com/maps/dir/Westlands/Ruaka/@-1.23,36.79,13z',
  'near Joyland',
])('reads no pin from %s', (text) => expect(parsePin(text)).toBeUndefined());

it.each([
  [{ type: 'Bedsitter', bedrooms: '1' }, 'bedsitter', 0],
  [{ title: 'Bedsitors to let', bedrooms: '1' }, 'bedsitter', 0],
  [{ title: '1bdrm Bedsitter in Juja', bedrooms: '1' }, 'bedsitter', 0],
  [{ type: 'Studio (1 bedroom)' }, 'studio', 0],
  [{ type: 'Single room' }, 'room', 0],
  [{ type: '2br' }, 'apartment', 2],
  [{ type: 'Vyumba viwili' }, 'apartment', 2],
  [{ type: 'Bedroom 2' }, 'apartment', 2],
  [{ type: 'Nyumba', bedrooms: '3' }, 'house', 3],
  [{ title: '4bdrm Maisonette with SQ', bedrooms: '4' }, 'house', 4],
])('reads %j as a %s with %i bedrooms', (cells, type, bedrooms) => {
  expect(parseUnitType(cells)).toEqual({ type, bedrooms });
});

it.each([{ type: 'Shop', bedrooms: '1' }, { type: '1 & 2 bedroom' }, { type: 'Apartment' }])(
  'reads no unit type from %j',
  (cells) => expect(parseUnitType(cells)).toBeUndefined(),
);
