import { legal } from './sw/legal.ts';
import { linkPage } from './sw/link-page.ts';
import { pages } from './sw/pages.ts';
import { sms } from './sw/sms.ts';
import { viewingPage } from './sw/viewing-page.ts';
import { viewingSms } from './sw/viewing-sms.ts';

export const SW_CATALOG = { legal, linkPage, pages, sms, viewingPage, viewingSms };
