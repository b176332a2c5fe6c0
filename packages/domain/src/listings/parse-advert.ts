import { removePrivateDetails, shortenText } from '../adverts/advert-description.ts';
import { findUniqueValue, listSentences, normalizeAdvertText } from '../adverts/advert-text.ts';
import { extractContacts, type AdvertContact } from '../adverts/extract-contacts.ts';
import { readArea } from '../adverts/read-area.ts';
import { calculateCosts, listRents, readCostTerms, type AdvertCosts } from '../adverts/read-costs.ts';
import { readFacts, type AdvertFacts } from '../adverts/read-facts.ts';
import { listPrices, type Price } from '../adverts/read-prices.ts';
import { dedupeSizes, findBuildingType, isSameSize, listOfferedSizes, type UnitSize } from '../adverts/read-sizes.ts';
import { getAreaLabel } from '../gazetteer/areas.ts';
import { MAX_CONTACT_COUNT, MAX_DESCRIPTION_LENGTH } from './listing-input-schema.ts';

export type AdvertUnit = UnitSize & AdvertCosts;

/** A field is undefined unless the text states exactly one value for it. */
export interface ParsedAdvert extends AdvertUnit, AdvertFacts {
  areaName?: string;
  county?: string;
  contacts?: AdvertContact[];
  /** The text without what a listing may not show publicly. */
  description?: string;
  isDescriptionShortened?: true;
  /**
   * Set when the advert offers several sizes. The advert itself then has no floor or unit count, and has a size and
   * costs only if just one unit has a rent.
   */
  units?: AdvertUnit[];
}

/** Reads the Listing Form's fields from an advert as people write them for WhatsApp, Jiji or Facebook. */
export function parseAdvert(text: string): ParsedAdvert {
  const { contacts, remainingText } = extractContacts(normalizeAdvertText(text));
  const publicText = removePrivateDetails(remainingText);
  const sentences = listSentences(publicText);
  const area = readArea(sentences);
  const units = listUnits(sentences);
  const hasSeveralUnits = units.length > 1;
  const unit = hasSeveralUnits ? findUniqueValue(units.filter(({ rentKes }) => rentKes !== undefined)) : units[0];
  const { floor, vacantUnitCount, ...buildingFacts } = readFacts(sentences);

  return {
    ...unit,
    ...(hasSeveralUnits ? { units } : { vacantUnitCount, floor: unit?.type === 'house' ? undefined : floor }),
    ...buildingFacts,
    areaName: area && getAreaLabel(area),
    county: area?.county,
    contacts: contacts.length > 0 ? contacts.slice(0, MAX_CONTACT_COUNT) : undefined,
    description: shortenText(publicText, MAX_DESCRIPTION_LENGTH) || undefined,
    isDescriptionShortened: publicText.length > MAX_DESCRIPTION_LENGTH || undefined,
  };
}

/** Returns at least one unit, which has no size if the text names none. */
function listUnits(sentences: string[]): AdvertUnit[] {
  const prices = listPrices(sentences);
  const terms = readCostTerms(sentences);
  const rents = listRents(prices, terms);
  // One rent that is repeated after a list of rooms does not make a second unit.
  const hasSeveralRents = rents.some(({ kes }) => kes !== rents[0]?.kes);
  const pricedSizes = hasSeveralRents ? dedupeSizes(rents.flatMap(({ size }) => size ?? [])) : [];
  const sizes = dedupeSizes([...(pricedSizes.length > 1 ? pricedSizes : []), ...listOfferedSizes(sentences)]);

  return (sizes.length > 0 ? sizes : [{}]).map((size: UnitSize) => ({
    type: size.type ?? findBuildingType(sentences, size.bedrooms),
    bedrooms: size.bedrooms,
    ...calculateCosts(sizes.length > 1 ? listPricesOfSize(prices, size) : prices, terms),
  }));
}

/** A rent or deposit is that of the size before it. Any other cost that is stated once applies to every size. */
function listPricesOfSize(prices: Price[], size: UnitSize): Price[] {
  const sharedRoles: Price['role'][] = [...new Set(prices.map(({ role }) => role))]
    .filter((role) => role !== 'rent' && role !== 'unlabelled' && role !== 'deposit')
    .filter((role) => dedupeSizes(prices.flatMap((price) => (price.role === role && price.size) || [])).length <= 1);
  return prices.filter((price) => sharedRoles.includes(price.role) || isSameSize(price.size, size));
}
