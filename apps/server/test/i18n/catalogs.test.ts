import { expect, it } from 'vitest';
import { listPlaceholders } from '../../../../packages/domain/test/i18n/list-placeholders.ts';
import { EN_CATALOG } from '../../src/i18n/en-catalog.ts';
import { SW_CATALOG } from '../../src/i18n/sw-catalog.ts';

it('has the same keys and placeholders in English and Kiswahili', () => {
  expect(listPlaceholders(SW_CATALOG)).toEqual(listPlaceholders(EN_CATALOG));
});
