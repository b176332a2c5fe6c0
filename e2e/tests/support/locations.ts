/** The location fields of a listing in each area. */
export const LOCATIONS = {
  kangemi: { areaName: 'Kangemi', county: 'Nairobi', lat: -1.266, lng: 36.747 },
  kilimani: { areaName: 'Kilimani', county: 'Nairobi', lat: -1.292, lng: 36.783 },
  ruaka: { areaName: 'Ruaka', county: 'Kiambu', lat: -1.206, lng: 36.779 },
  thika: { areaName: 'Thika', county: 'Kiambu', lat: -1.033, lng: 37.069 },
  westlands: { areaName: 'Westlands', county: 'Nairobi', lat: -1.266, lng: 36.804 },
};
