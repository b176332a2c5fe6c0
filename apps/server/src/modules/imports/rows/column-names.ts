import type { ImportField } from '@house-hunting/domain/imports/import-fields';

function listContactNames(roleNames: string, templates: string): string {
  return roleNames
    .split(', ')
    .map((roleName) => templates.replaceAll('ROLE', roleName))
    .join(', ');
}

const CARETAKER = 'caretaker, mtunzaji, msimamizi';
const LANDLORD = 'landlord, landlady, owner, mwenye nyumba, mmiliki';
const AGENT = 'agent, wakala, dalali';
const NAME = 'ROLE name, ROLEs name, name of ROLE, jina la ROLE, ROLE';
const PHONE = [
  'ROLE phone, ROLEs phone, ROLE phone number, ROLE phone no, ROLE number, ROLEs number, ROLE no, ROLE tel',
  'ROLE mobile, ROLE contact, ROLE contacts, ROLEs contact, simu ya ROLE, namba ya ROLE, nambari ya ROLE',
].join(', ');

/**
 * Each field's usual headers, most specific first. "No." and "House no." are not references, because rows are
 * renumbered and door numbers repeat. "Units" is not the vacant count, because it may be the building's total.
 */
export const COLUMN_NAMES: Record<ImportField, string> = {
  reference: `reference, ref, ref no, reference no, reference number, our ref, listing id, property id, unit id,
    property code, unit code, code, id, kumbukumbu, namba ya kumbukumbu`,
  building: `building, building name, name of building, property name, apartment name, property, apartment,
    apartments, plot name, plot, flats, court, jengo, jina la jengo, ploti, jina la ploti`,
  area: 'area, estate, estate name, neighbourhood, neighborhood, location, region, town, eneo, mtaa, mahali',
  county: 'county, kaunti',
  type: `unit type, house type, type of house, type of unit, type, property type, category, size, aina ya nyumba, aina,
    ukubwa`,
  bedrooms: `bedrooms, bedroom, no of bedrooms, number of bedrooms, beds, bdrms, br, vyumba vya kulala, vyumba,
    idadi ya vyumba`,
  rent: 'rent, rent amount, asking rent, rental, rent per period, price, amount, kodi, kodi ya nyumba, bei',
  vacantUnits: `vacant units, units vacant, no of vacant units, number of vacant units, vacant, vacancies, vacancy,
    available units, units available, available, availability, status, nyumba zilizo wazi, zilizo wazi, nyumba wazi,
    wazi, nafasi, hali`,
  deposit: 'deposit, deposits, rent deposit, security deposit, deposit months, dep, amana, depo',
  monthlyCharges: 'extras, service charge, service charges, charges, other charges, gharama zingine, gharama',
  agentFee: 'agents fee, agent fee, agent fees, agency fee, agency fees, ada ya agent, ada ya wakala, ada ya dalali',
  furnished: 'furnished, furnishing, furniture, fanicha, samani',
  floor: 'floor, floor no, floor number, ghorofa',
  waterDays: 'days of water, water days, water days per week, days of water a week, siku za maji',
  amenities: 'amenities, features, facilities, huduma',
  title: 'title, headline, advert title, listing title, kichwa',
  description: 'description, details, maelezo',
  pin: `map pin, pin, location pin, pin location, coordinates, gps, gps coordinates, google maps, google map,
    google maps link, google maps url, map link, maps link, location link, map, pin ya ramani, ramani`,
  latitude: 'latitude, lat, latitudo',
  longitude: 'longitude, lng, lon, long, longitudo',
  arrivalNote: 'how to find it, directions, arrival note, landmark, jinsi ya kufika, maelekezo',
  caretakerName: listContactNames(CARETAKER, NAME),
  caretakerPhone: listContactNames(CARETAKER, PHONE),
  landlordName: listContactNames(LANDLORD, NAME),
  landlordPhone: listContactNames(LANDLORD, PHONE),
  agentName: listContactNames(AGENT, NAME),
  agentPhone: listContactNames(AGENT, PHONE),
};

/** These name no role. */
export const PHONE_COLUMN_NAMES = `phone, phone no, phone number, tel, tel no, telephone, mobile, mobile no, contact,
  contacts, contact no, contact number, contact phone, simu, namba ya simu, nambari ya simu, mawasiliano`;
