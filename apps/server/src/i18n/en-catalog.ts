import { legal } from './en/legal.ts';
import { pages } from './en/pages.ts';
import { sms } from './en/sms.ts';

export const EN_CATALOG = { legal, pages, sms };
