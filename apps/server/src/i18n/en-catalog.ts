import { legal } from './en/legal.ts';
import { linkPage } from './en/link-page.ts';
import { pages } from './en/pages.ts';
import { sms } from './en/sms.ts';
import { viewingPage } from './en/viewing-page.ts';
import { viewingSms } from './en/viewing-sms.ts';

export const EN_CATALOG = { legal, linkPage, pages, sms, viewingPage, viewingSms };
