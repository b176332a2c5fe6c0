import type { ImportFault } from '@house-hunting/domain/imports/import-preview-schemas';
import { t } from 'i18next';

export function getFaultFieldLabel({ field }: ImportFault): string {
  return field ? t([`importFields.${field}`, 'listingImport.columns.unknown']) : t('listingImport.columns.unknown');
}

/** `Rent says “call”` */
export function getFaultCause(fault: ImportFault): string {
  const { code, value = '', otherRowNumber = 0, bookingCount = 0 } = fault;
  const parameters = { field: getFaultFieldLabel(fault), value, otherRowNumber, bookingCount };
  return t([`listingImport.faults.${code}`, 'listingImport.faults.unknown'], parameters);
}

export function getFaultAdvice({ code, message }: ImportFault): string {
  return message ?? t([`listingImport.advice.${code}`, 'listingImport.advice.unknown']);
}

/** Whether typing another value into the cell can remove the fault. */
export function isCorrectable({ code, field }: ImportFault): boolean {
  return field !== undefined && code !== 'duplicate_row' && code !== 'listing_rejected';
}
