import type { Language } from '@house-hunting/domain/i18n/languages';
import { IMPORT_FIELDS } from '@house-hunting/domain/imports/import-fields';
import type { ImportTemplate } from '@house-hunting/domain/imports/import-preview-schemas';
import { stringify } from 'csv-stringify/sync';
import { t } from 'i18next';
import type { Cells } from './rows/sheet-records.ts';

const TEMPLATE_FIELDS = IMPORT_FIELDS.filter((field) => field !== 'latitude' && field !== 'longitude');

/** Two homes of one building, which show that its values are written once. */
function listExampleRows(lng: Language): Cells[] {
  const shared = { building: t('importTemplate.building', { lng }), deposit: t('importTemplate.deposit', { lng }) };
  return [
    {
      ...shared,
      area: 'Ruaka',
      county: 'Kiambu',
      type: t('listing.types.apartment', { lng }),
      bedrooms: '2',
      rent: '28000',
      vacantUnits: '2',
      monthlyCharges: '500',
      floor: '3',
      waterDays: '7',
      amenities: t('importTemplate.amenities', { lng }),
      // The hemisphere letters keep a spreadsheet program from reading a leading minus sign as a formula.
      pin: '1.2057 S, 36.7812 E',
      arrivalNote: t('importTemplate.arrivalNote', { lng }),
      caretakerName: 'Joseph Mwangi',
      caretakerPhone: '0700 000 101',
    },
    { ...shared, type: t('listing.types.bedsitter', { lng }), rent: '9000', vacantUnits: '5' },
  ];
}

export function createImportTemplate(language: Language): ImportTemplate {
  const columns = TEMPLATE_FIELDS.map((key) => ({ key, header: t(`importFields.${key}`, { lng: language }) }));
  return {
    fileName: t('importTemplate.fileName', { lng: language }),
    // Excel reads a file as UTF-8 only when it has a byte order mark.
    csv: stringify(listExampleRows(language), { columns, header: true, bom: true, record_delimiter: 'windows' }),
  };
}
