import { listPlaceholders } from '../../../../packages/domain/test/i18n/list-placeholders';
import { EN_CATALOG } from '../../src/i18n/en-catalog';
import { SW_CATALOG } from '../../src/i18n/sw-catalog';

it('has the same keys and placeholders in English and Kiswahili', () => {
  expect(listPlaceholders(SW_CATALOG)).toEqual(listPlaceholders(EN_CATALOG));
});
