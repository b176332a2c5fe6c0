import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ImportField } from '@house-hunting/domain/imports/import-fields';
import type { ImportedFields, ImportFault } from '@house-hunting/domain/imports/import-preview-schemas';
import { listingInputSchema } from '@house-hunting/domain/listings/listing-input-schema';
import {
  parseAmenities,
  parseAmount,
  parseFloor,
  parseFurnishing,
  parseRentMultiple,
  parseVacantCount,
  parseWaterDays,
} from './cell-parsers.ts';
import { CellReader } from './cell-reader.ts';
import { createBuildingKey, createReferenceKey } from './import-keys.ts';
import { parseBuilding, type BuildingValues } from './parse-building.ts';
import { parseUnitType, type UnitType } from './parse-unit-type.ts';
import type { SheetRecord } from './sheet-records.ts';

export interface ParsedRow {
  rowNumber: number;
  importKey?: string;
  hasReference: boolean;
  fields: ImportedFields;
  building: BuildingValues;
  faults: ImportFault[];
  warnings: ImportFault[];
}

const { shape } = listingInputSchema;
/** A fault in any other field only leaves its value out. */
const ESSENTIAL_FIELDS: ImportField[] = ['reference', 'building', 'type', 'bedrooms', 'rent', 'vacantUnits'];

function readImportKey(reader: CellReader, building: BuildingValues, unitType?: UnitType): string | undefined {
  if (reader.cells.reference) return reader.readCell('reference', createReferenceKey);
  if (!reader.cells.building) reader.addFault('missing_value', 'building');
  return building.name && unitType ? createBuildingKey(building.name, unitType) : undefined;
}

function readUnitType(reader: CellReader): UnitType | undefined {
  const unitType = parseUnitType(reader.cells);
  if (unitType) return reader.validateValue('bedrooms', unitType.bedrooms, shape.bedrooms) ? unitType : undefined;

  const { type, bedrooms } = reader.cells;
  if (type || bedrooms) reader.addFault('unreadable_value', type ? 'type' : 'bedrooms');
  else reader.addFault('missing_value', 'type');
  return undefined;
}

function readVacantCount(reader: CellReader, hasVacantCounts: boolean): number | undefined {
  // Beside other rows' counts, a blank could mean either none or unchanged.
  if (hasVacantCounts && !reader.cells.vacantUnits) reader.addFault('missing_value', 'vacantUnits');
  const count = reader.readCell('vacantUnits', parseVacantCount);
  return count === 0 || reader.validateValue('vacantUnits', count, shape.vacantUnitCount) ? count : undefined;
}

function readCosts(reader: CellReader): ImportedFields {
  if (!reader.cells.rent) reader.addFault('missing_value', 'rent');
  const rentKes = reader.readCell('rent', parseAmount, shape.rentKes);
  if (rentKes === undefined) return {};

  const parseCost = (text: string): number | undefined => parseRentMultiple(text, rentKes);
  return {
    rentKes,
    depositKes: reader.readCell('deposit', parseCost, shape.depositKes),
    agentFeeKes: reader.readCell('agentFee', parseCost, shape.agentFeeKes),
    monthlyChargesKes: reader.readCell('monthlyCharges', parseAmount, shape.monthlyChargesKes),
  };
}

function readDetails(reader: CellReader): ImportedFields {
  return {
    furnishing: reader.readCell('furnished', parseFurnishing),
    floor: reader.readCell('floor', parseFloor, shape.floor),
    waterDaysPerWeek: reader.readCell('waterDays', parseWaterDays, shape.waterDaysPerWeek),
    amenities: reader.readCell('amenities', parseAmenities),
    title: reader.readCell('title', String, shape.title),
    description: reader.readCell('description', String, shape.description),
  };
}

export function parseRow({ rowNumber, cells }: SheetRecord, hasVacantCounts: boolean, language: Language): ParsedRow {
  const reader = new CellReader(cells, language);
  const building = parseBuilding(reader);
  const unitType = readUnitType(reader);
  const importKey = readImportKey(reader, building, unitType);
  const vacantUnitCount = readVacantCount(reader, hasVacantCounts);
  // Sheets often leave the rent of a full building blank, and nothing of it is saved.
  const offer = vacantUnitCount === 0 ? {} : { ...readCosts(reader), ...readDetails(reader) };

  const isEssential = ({ field }: ImportFault): boolean => ESSENTIAL_FIELDS.some((essential) => essential === field);
  return {
    rowNumber,
    importKey,
    hasReference: cells.reference !== undefined,
    building,
    fields: { ...unitType, vacantUnitCount, ...offer },
    faults: reader.faults.filter(isEssential),
    warnings: reader.faults.filter((fault) => !isEssential(fault)),
  };
}
