import { extractBedrooms } from '@house-hunting/domain/extraction/extract-bedrooms';
import { hasSeparateBedrooms, type ListingType } from '@house-hunting/domain/listings/listing-enums';
import { parseInteger } from './cell-parsers.ts';
import type { Cells } from './sheet-records.ts';

export interface UnitType {
  type: ListingType;
  bedrooms: number;
}

interface Mentions {
  singleRoomType?: ListingType;
  buildingType?: ListingType;
  bedroomCounts: number[];
}

const HOUSE_PATTERN = /\bhouse\b|^nyumba$/i;
// The Kiswahili word order: "Bedroom 2".
const TRAILING_COUNT_PATTERN = /^bedrooms? (\d+)$/i;

function listMentions(text = ''): Mentions {
  const count = parseInteger(text.replace(TRAILING_COUNT_PATTERN, '$1'));
  if (count !== undefined) return { bedroomCounts: [count] };

  const { types, bedroomRanges } = extractBedrooms(text.replace(/\s+/g, ' '));
  const counts = bedroomRanges.flatMap(({ min, max }) => [min, max]).filter((bedroomCount) => bedroomCount > 0);
  return {
    singleRoomType: types.find((type) => !hasSeparateBedrooms(type)),
    buildingType: types.find(hasSeparateBedrooms) ?? (HOUSE_PATTERN.test(text) ? 'house' : undefined),
    bedroomCounts: [...new Set(counts)],
  };
}

function statesSize({ singleRoomType, bedroomCounts }: Mentions): boolean {
  return singleRoomType !== undefined || bedroomCounts.length > 0;
}

/**
 * The size comes from the first of the type, bedrooms and title cells that states one. Bedsitters are often recorded
 * as 1 bedroom, so a title that names one also overrides a bedroom count of 1. Undefined when the size is unclear.
 */
export function parseUnitType(cells: Cells): UnitType | undefined {
  const fromType = listMentions(cells.type);
  const fromBedrooms = listMentions(cells.bedrooms);
  const fromTitle = listMentions(cells.title);
  if (cells.type && !statesSize(fromType) && !fromType.buildingType) return undefined;

  const source = [fromType, fromBedrooms, fromTitle].find(statesSize);
  if (!source || source.bedroomCounts.length > 1) return undefined;

  const [bedrooms = 0] = source.bedroomCounts;
  if (source.singleRoomType) return bedrooms <= 1 ? { type: source.singleRoomType, bedrooms: 0 } : undefined;
  if (source === fromBedrooms && fromTitle.singleRoomType && Math.max(bedrooms, ...fromTitle.bedroomCounts) <= 1)
    return { type: fromTitle.singleRoomType, bedrooms: 0 };
  if (bedrooms === 0) return { type: 'bedsitter', bedrooms };
  // With a type cell the title is ignored, so that rewording it does not change the row's identity.
  return { type: (cells.type ? fromType : fromTitle).buildingType ?? 'apartment', bedrooms };
}
