import { describe, expect, it } from 'vitest';
import { parseAdvert } from '../../src/listings/parse-advert.ts';

// The adverts in this file are model-written.

it('reads each field of a short advert', () => {
  const advert = parseAdvert(
    'TO LET 2br Ruaka near Joyland. Rent 28k, deposit 1 month. Borehole, tokens, 3rd floor. 2 units. Call caretaker 0700 000 101',
  );

  expect(advert).toEqual({
    bedrooms: 2,
    rentKes: 28_000,
    depositKes: 28_000,
    areaName: 'Ruaka',
    county: 'Kiambu',
    amenities: ['electricity_token', 'borehole'],
    floor: 3,
    vacantUnitCount: 2,
    contacts: [{ phone: '+254700000101', role: 'caretaker' }],
    description: 'TO LET 2br Ruaka near Joyland. Rent 28k, deposit 1 month. Borehole, tokens, 3rd floor. 2 units.',
  });
});

it('reads an advert in Kiswahili', () => {
  const advert = parseAdvert(
    'Nyumba ya kupangisha Githurai 45. Chumba kimoja, kodi elfu nne na mia tano kwa mwezi. Deposit mwezi mmoja. Choo nje. Maji siku tatu kwa wiki. Ghorofa ya pili.',
  );

  expect(advert).toMatchObject({
    type: 'room',
    rentKes: 4500,
    depositKes: 4500,
    areaName: 'Githurai 45',
    toilet: 'shared',
    waterDaysPerWeek: 3,
    floor: 2,
  });
});

it('reads an advert with styled letters, emoji and markup', () => {
  const advert = parseAdvert('🏠 *𝐁𝐄𝐃𝐒𝐈𝐓𝐓𝐄𝐑* 🏠\n📍Kahawa Wendani\n💰ʀᴇɴᴛ: ~9k~ *𝟕.𝟓k*');

  expect(advert).toMatchObject({ type: 'bedsitter', areaName: 'Kahawa Wendani', rentKes: 7500 });
});

it('reads nothing from an empty text', () => {
  expect(parseAdvert(' \n')).toEqual({});
});

describe('size', () => {
  it.each([
    ['Spacious two bedroomed apartment', 'apartment', 2],
    ['4 spacious bedrooms maisonette, 1 bedroom downstairs, has a DSQ', 'house', 4],
    ['3 bedroom bungalow 2 bedrooms ensuite', 'house', 3],
    ['3br with a bedsitter for staff', undefined, 3],
    ['3 bedroom house to let', 'house', 3],
    ['1 bedroom house to let', undefined, 1],
    ['1bdrm Bedsitter in Ruaka', 'bedsitter', 0],
    ['Studio/bedsitter to let', 'bedsitter', 0],
    ['Room to let', 'room', 0],
    ['2br, water at a flat rate', undefined, 2],
    ['SQ to let', 'bedsitter', 0],
    ['Apartment with a yoga studio and 2 rooms ensuite', 'apartment', undefined],
    ['Nice home to let', undefined, undefined],
  ])('reads "%s" as type=%s, bedrooms=%s', (text, expectedType, expectedBedrooms) => {
    const { type, bedrooms } = parseAdvert(text);

    expect([type, bedrooms]).toEqual([expectedType, expectedBedrooms]);
  });
});

describe('rent', () => {
  it.each([
    ['Bedsitter 7,500/=', 7500],
    ['bedsitta 6 thao tu', 6000],
    ['2bedroom20k', 20_000],
    ['Rent:\n35,000', 35_000],
    ['Room 8,000 toilet inside', 8000],
    ['vyumba viwili - 15k', 15_000],
    ['ample parking 12k', 12_000],
    ['Rent is inclusive of service charge 50,000', 50_000],
    ['3500 a night or 60k a month', 60_000],
    ['Sale price: Ksh 950,000. Rent: Ksh 12,000', 12_000],
    ['Rent 15,000. Deposit 15,000. Total: 30,000', 15_000],
    ['4 bedrooms, Ksh 150,000.\nUpstairs:\n3 bedrooms\nRent: 150k', 150_000],
  ])('reads "%s" as %i', (text, expectedKes) => {
    expect(parseAdvert(text).rentKes).toBe(expectedKes);
  });

  it.each([
    'Bedsitter for sale at 950,000',
    'Studio 2,500 per night',
    'Nightly: Kshs 4000',
    'Studio airbnb, only 3k',
    '18,000 per semester',
    'Service charge 5,000 per month',
    'Water 2000',
    'Caretaker fee 2000',
    'Off-plan bedsitters. Price: 950,000',
    'Rent $2,500 per month',
    'One bedroom 12k - 15k',
    'Rent 20,000 unfurnished, rent 30,000 furnished',
    'Has a 10,000 litre tank and a 4K TV',
    'Paybill 400200',
  ])('reads none from "%s"', (text) => {
    expect(parseAdvert(text).rentKes).toBeUndefined();
  });
});

describe('other costs', () => {
  it.each([
    ['Rent 20k, 2 months deposit', 'depositKes', 40_000],
    ['Rent 20k, 1 month deposit 2 months rent', 'depositKes', 20_000],
    ['rent ni 12 thao, deposit ni same', 'depositKes', 12_000],
    ['6k hakuna deposit', 'depositKes', 0],
    ['25k rent 20k deposit', 'depositKes', 20_000],
    ['Rent 20000 service charge 2000 deposit 18000 agent fee 5000', 'depositKes', 18_000],
    ['Deposit 9k. Water deposit 1000, electricity deposit 1000', 'depositKes', 11_000],
    ['Rent 9k. Water deposit 1000', 'depositKes', undefined],
    ['7k water 300 garbage 200', 'monthlyChargesKes', 500],
    ['45k plus 3k service charge', 'monthlyChargesKes', 3000],
    ['7k, water 150 per unit', 'monthlyChargesKes', undefined],
    ["Rent 10k. Agent's fee 2000", 'agentFeeKes', 2000],
    ['Rent 10k. Agent fee 50% of rent', 'agentFeeKes', 5000],
    ['No agent fee', 'agentFeeKes', 0],
    ['Rent 10k. Viewing fee 500', 'agentFeeKes', undefined],
  ])('reads "%s" as %s=%s', (text, field, expectedKes) => {
    expect(parseAdvert(text)[field]).toBe(expectedKes);
  });
});

describe('several sizes', () => {
  it.each([
    'Bedsitter - 7,000\n1 bedroom - 12,000',
    '7k for bedsitter, 12k for 1br',
    'Bedsitters and 1 bedrooms to let.\nBedsitter\nRent 7k\nOne bedroom\nRent 12k',
  ])('gives each size of "%s" its rent', (text) => {
    expect(parseAdvert(text).units).toEqual([
      { type: 'bedsitter', bedrooms: 0, rentKes: 7000 },
      { bedrooms: 1, rentKes: 12_000 },
    ]);
  });

  it('chooses none of them', () => {
    const { bedrooms, rentKes } = parseAdvert('Bedsitter 7k, 1br 12k');

    expect([bedrooms, rentKes]).toEqual([undefined, undefined]);
  });

  it('chooses the only one that has a rent', () => {
    expect(parseAdvert('2 & 3 bedrooms to let. 3br: 70k')).toMatchObject({ bedrooms: 3, rentKes: 70_000 });
  });

  it('applies the terms that are stated once to each', () => {
    const { units } = parseAdvert('Bedsitter 7k\n1br 12k\nWater 300\nDeposit: 1 month');

    expect(units).toMatchObject([
      { depositKes: 7000, monthlyChargesKes: 300 },
      { depositKes: 12_000, monthlyChargesKes: 300 },
    ]);
  });
});

describe('facts', () => {
  it.each([
    ['Bedsitter on the ground floor', 'floor', 0],
    ['Units on 3rd and 4th floor', 'floor', undefined],
    ['Gym on the 10th floor', 'floor', undefined],
    ['Only 1 unit remaining', 'vacantUnitCount', 1],
    ['Zimebaki mbili', 'vacantUnitCount', 2],
    ['In a compound of 6 units', 'vacantUnitCount', undefined],
    ['maji 24/7', 'waterDaysPerWeek', 7],
    ['Water twice a week', 'waterDaysPerWeek', 2],
    ['No lift', 'hasLift', false],
    ['5 mins walk to the stage', 'stageWalkMinutes', 5],
    ['Semi furnished', 'furnishing', 'partial'],
    ['hakuna parking, security deposit applies, free wifi', 'amenities', ['wifi']],
    ['2br in Kinoo, 10 minutes to Westlands', 'areaName', 'Kinoo'],
    ['Along Ngong Road.\nLocation: Kilimani', 'areaName', 'Kilimani'],
    ['Modern home close to Westlands and town', 'areaName', undefined],
    ['Homes in Ruaka, Kitengela and Thika', 'areaName', undefined],
  ])('reads "%s" as %s=%s', (text, field, expectedValue) => {
    expect(parseAdvert(text)[field]).toEqual(expectedValue);
  });
});
