import { callApi, createUser } from './factories.ts';

export const KILIMANI = { areaName: 'Kilimani', county: 'Nairobi', lat: -1.292, lng: 36.783 };
export const WESTLANDS = { areaName: 'Westlands', county: 'Nairobi', lat: -1.266, lng: 36.804 };
export const KANGEMI = { areaName: 'Kangemi', county: 'Nairobi', lat: -1.266, lng: 36.747 };
export const NYALI = { areaName: 'Nyali', county: 'Mombasa', lat: -4.035, lng: 39.705 };

/** `overrides` change the default listing: one bedroom in Ruaka, Kiambu, for 24,000, with water and Wi-Fi. */
export const MATCHING_CASES = [
  { name: 'no filter', filters: {}, overrides: {} },
  { name: 'rent equal to min', filters: { min: 24_000 }, overrides: {} },
  { name: 'rent equal to max', filters: { max: 24_000 }, overrides: {} },
  { name: 'a studio for beds=0', filters: { beds: 0 }, overrides: { type: 'studio', bedrooms: 0 } },
  { name: 'five bedrooms for beds=3', filters: { beds: 3 }, overrides: { bedrooms: 5 } },
  { name: 'more amenities than requested', filters: { amenities: ['wifi'] }, overrides: {} },
  { name: 'the area name and a pin outside its radius', filters: { area: 'Ruaka, Kiambu' }, overrides: { lat: -1.1 } },
  { name: 'another name and a pin inside the radius', filters: { area: 'Ruaka' }, overrides: { areaName: 'Joyland' } },
  { name: 'an area searched by alias', filters: { area: 'yaya' }, overrides: KILIMANI },
  {
    name: 'an alias as areaName and a pin outside the radius',
    filters: { area: 'Kilimani' },
    overrides: { ...KANGEMI, areaName: 'Yaya' },
  },
  { name: 'the searched county', filters: { area: 'Kiambu County' }, overrides: {} },
  { name: 'unknown text inside areaName', filters: { area: 'acacia g' }, overrides: { areaName: 'Old Acacia Grove' } },
  { name: 'a literal percent sign', filters: { area: '100%' }, overrides: { areaName: 'The 100% Court' } },
];

export const NON_MATCHING_CASES = [
  { name: 'rent below min', filters: { min: 24_001 }, overrides: {} },
  { name: 'rent above max', filters: { max: 23_999 }, overrides: {} },
  { name: 'one bedroom for beds=0', filters: { beds: 0 }, overrides: {} },
  { name: 'two bedrooms for beds=1', filters: { beds: 1 }, overrides: { bedrooms: 2 } },
  { name: 'two bedrooms for beds=3', filters: { beds: 3 }, overrides: { bedrooms: 2 } },
  { name: 'one of two requested amenities', filters: { amenities: ['wifi', 'parking'] }, overrides: {} },
  { name: 'another area', filters: { area: 'Kilimani' }, overrides: KANGEMI },
  { name: 'the area but not the rent', filters: { area: 'Ruaka', max: 10_000 }, overrides: {} },
  {
    name: 'the same area name in another county',
    filters: { area: 'Kilimani, Nairobi' },
    overrides: { ...NYALI, areaName: 'Kilimani' },
  },
  { name: 'an adjacent county', filters: { area: 'Nairobi County' }, overrides: {} },
  { name: 'text that matches only if % is a wildcard', filters: { area: 'Ru%a' }, overrides: {} },
  { name: 'text that matches only if _ is a wildcard', filters: { area: 'R_ak_' }, overrides: {} },
  { name: 'text that matches only if \\ is an escape', filters: { area: 'u\\ak' }, overrides: {} },
];

export async function getSearchResult(server, path, query = {}) {
  return callApi(server, await createUser(server), 'GET', `${path}?${new URLSearchParams(query)}`);
}
