export const PHOTO_IDS = ['0b0e3f0e-6a53-4c0b-9d54-0f5d7f1c2a01', '0b0e3f0e-6a53-4c0b-9d54-0f5d7f1c2a02'];
export const CONTACT = { name: 'Mary Atieno', role: 'landlord', phone: '+254700000102' };

export const LISTING_INPUT = {
  photoIds: PHOTO_IDS,
  title: 'Two-bedroom near Yaya Centre',
  type: 'apartment',
  bedrooms: 2,
  rentKes: 55_000,
  lat: -1.2921,
  lng: 36.7834,
  areaName: 'Kilimani',
  county: 'Nairobi',
  contacts: [CONTACT],
};
