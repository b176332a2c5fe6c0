import { legal } from './sw/legal.ts';
import { pages } from './sw/pages.ts';
import { sms } from './sw/sms.ts';

export const SW_CATALOG = { legal, pages, sms };
