import { hasSeparateBedrooms } from '@house-hunting/domain/listings/listing-enums';
import { formatFloor } from '@house-hunting/domain/listings/listing-texts';
import type { AdvertUnit, ParsedAdvert } from '@house-hunting/domain/listings/parse-advert';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import { t } from 'i18next';
import {
  formatWaterSupply,
  getAmenityAppearance,
  getFurnishingLabel,
  getListingTypeLabel,
} from '../../components/listing/listing-labels';

function formatIfRead<Value>(value: Value | undefined, formatValue: (value: Value) => string): string[] {
  return value === undefined ? [] : [formatValue(value)];
}

function listSizeLabels({ type, bedrooms }: AdvertUnit): string[] {
  return [
    ...formatIfRead(bedrooms || undefined, (count) => t('listing.bedrooms', { count })),
    ...formatIfRead(type, getListingTypeLabel),
  ];
}

/** `Bedsitter · KES 7,000` */
export function formatUnit(unit: AdvertUnit): string {
  const [size = ''] = listSizeLabels(unit);
  return unit.rentKes === undefined
    ? size
    : t('addListing.advert.unitWithRent', { size, rent: formatKes(unit.rentKes) });
}

/** One label for each value that the form will be filled with. */
export function listReadLabels(advert: ParsedAdvert): string[] {
  const amenities = advert.amenities?.filter((amenity) => amenity !== 'water' || advert.waterDaysPerWeek === undefined);
  return [
    ...listSizeLabels(advert),
    ...formatIfRead(advert.areaName, String),
    ...formatIfRead(advert.rentKes, formatKes),
    ...formatIfRead(advert.depositKes, (kes) =>
      kes === 0 ? t('addListing.advert.noDeposit') : t('addListing.advert.deposit', { amount: formatNumber(kes) }),
    ),
    ...formatIfRead(advert.monthlyChargesKes, (kes) =>
      t('addListing.advert.monthlyCharges', { amount: formatNumber(kes) }),
    ),
    ...formatIfRead(advert.agentFeeKes, (kes) =>
      kes === 0 ? t('addListing.advert.noAgentFee') : t('addListing.advert.agentFee', { amount: formatNumber(kes) }),
    ),
    ...formatIfRead(advert.furnishing, getFurnishingLabel),
    ...formatIfRead(advert.floor, formatFloor),
    ...formatIfRead(advert.hasLift, (hasLift) =>
      hasLift ? t('addListing.advert.lift') : t('addListing.advert.noLift'),
    ),
    ...formatIfRead(advert.toilet, (toilet) => t(`addListing.advert.${toilet}Toilet`)),
    ...formatIfRead(advert.waterDaysPerWeek, formatWaterSupply),
    ...(amenities ?? []).map((amenity) => getAmenityAppearance(amenity).label),
    ...formatIfRead(advert.stageWalkMinutes, (minutes) => t('addListing.advert.stageWalk', { minutes })),
    ...formatIfRead(advert.vacantUnitCount, (count) => t('addListing.advert.units', { count })),
    ...formatIfRead(advert.contacts?.length, (count) => t('addListing.advert.contacts', { count })),
  ];
}

/** One label for each required value that an advert usually states and this one does not. */
export function listMissingLabels({ type, bedrooms, rentKes, areaName }: ParsedAdvert): string[] {
  const needsBedrooms = type !== undefined && hasSeparateBedrooms(type);
  return [
    type === undefined && t('addListing.advert.missing.type'),
    needsBedrooms && bedrooms === undefined && t('addListing.advert.missing.bedrooms'),
    rentKes === undefined && t('addListing.advert.missing.rent'),
    areaName === undefined && t('addListing.advert.missing.area'),
  ].filter((label) => label !== false);
}
