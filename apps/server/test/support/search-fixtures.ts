import { callApi, createUser } from './factories.ts';
import { toQueryString } from './to-query-string.ts';

export const KILIMANI = { areaName: 'Kilimani', county: 'Nairobi', lat: -1.292, lng: 36.783 };
export const WESTLANDS = { areaName: 'Westlands', county: 'Nairobi', lat: -1.266, lng: 36.804 };
export const KANGEMI = { areaName: 'Kangemi', county: 'Nairobi', lat: -1.266, lng: 36.747 };
export const NYALI = { areaName: 'Nyali', county: 'Mombasa', lat: -4.035, lng: 39.705 };

const ONE_RIDE_TO_WESTLANDS = { workplace: { lat: WESTLANDS.lat, lng: WESTLANDS.lng }, maxRides: 1 };
const ONE_RIDE_TO_NYALI = { workplace: { lat: NYALI.lat, lng: NYALI.lng }, maxRides: 1 };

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
  { name: 'the second of two areas', filters: { areas: ['Kilimani, Nairobi', 'Ruaka, Kiambu'] }, overrides: {} },
  { name: 'the name of the second area', filters: { areas: ['Kilimani', 'Ruaka'] }, overrides: { lat: -1.1 } },
  {
    name: 'several overlapping areas',
    filters: { areas: ['Ruaka', 'Kiambu County', 'uak', 'Ruaka, Kiambu'] },
    overrides: {},
  },
  { name: 'areas in place of area', filters: { areas: ['Ruaka'], area: 'Kilimani' }, overrides: {} },
  { name: 'one of two bedroom counts', filters: { bedrooms: [0, 1] }, overrides: {} },
  { name: 'five bedrooms for bedrooms=1,3', filters: { bedrooms: [1, 3] }, overrides: { bedrooms: 5 } },
  { name: 'a direct route', filters: ONE_RIDE_TO_WESTLANDS, overrides: KANGEMI },
  {
    name: 'a direct route from a searched area',
    filters: { ...ONE_RIDE_TO_WESTLANDS, area: 'Kangemi' },
    overrides: KANGEMI,
  },
  { name: 'no route and 1.9 km to the workplace', filters: ONE_RIDE_TO_NYALI, overrides: { ...NYALI, lat: -4.018 } },
  { name: 'no route and no maxRides', filters: { workplace: ONE_RIDE_TO_NYALI.workplace }, overrides: {} },
  { name: 'water every day', filters: { hasDailyWater: true }, overrides: { waterDaysPerWeek: 7 } },
  { name: 'a private toilet', filters: { hasPrivateToilet: true }, overrides: { toilet: 'private' } },
  { name: 'full furnishing', filters: { isFurnished: true }, overrides: { furnishing: 'full' } },
  { name: 'partial furnishing', filters: { isFurnished: true }, overrides: { furnishing: 'partial' } },
  {
    name: 'a shared toilet for hasPrivateToilet=false',
    filters: { hasPrivateToilet: false },
    overrides: { toilet: 'shared' },
  },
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
  { name: 'neither of two areas', filters: { areas: ['Kilimani', 'Mombasa County'] }, overrides: {} },
  {
    name: 'the name of one area and the county of another',
    filters: { areas: ['Kilimani, Nairobi', 'Bamburi, Mombasa'] },
    overrides: { areaName: 'Kilimani', county: 'Mombasa', lat: -4.09, lng: 39.65 },
  },
  { name: 'neither of two bedroom counts', filters: { bedrooms: [0, 2] }, overrides: {} },
  { name: 'no direct route', filters: ONE_RIDE_TO_WESTLANDS, overrides: {} },
  { name: 'no route and 2.1 km to the workplace', filters: ONE_RIDE_TO_NYALI, overrides: { ...NYALI, lat: -4.016 } },
  { name: 'water on six days', filters: { hasDailyWater: true }, overrides: { waterDaysPerWeek: 6 } },
  { name: 'unstated water', filters: { hasDailyWater: true }, overrides: { waterDaysPerWeek: null } },
  { name: 'a shared toilet', filters: { hasPrivateToilet: true }, overrides: { toilet: 'shared' } },
  { name: 'an unstated toilet', filters: { hasPrivateToilet: true }, overrides: { toilet: null } },
  { name: 'no furnishing', filters: { isFurnished: true }, overrides: { furnishing: 'none' } },
  { name: 'unstated furnishing', filters: { isFurnished: true }, overrides: { furnishing: null } },
];

export async function getSearchResult(server, path, query = {}) {
  return callApi(server, await createUser(server), 'GET', `${path}?${toQueryString(query)}`);
}
