import { contactPage } from './sw/contact-page.ts';
import { decisionSms } from './sw/decision-sms.ts';
import { importTemplate } from './sw/import-template.ts';
import { legal } from './sw/legal.ts';
import { linkPage } from './sw/link-page.ts';
import { pages } from './sw/pages.ts';
import { sms } from './sw/sms.ts';
import { vacancyPage } from './sw/vacancy-page.ts';
import { viewingPage } from './sw/viewing-page.ts';
import { viewingSms } from './sw/viewing-sms.ts';

export const SW_CATALOG = {
  contactPage,
  decisionSms,
  importTemplate,
  legal,
  linkPage,
  pages,
  sms,
  vacancyPage,
  viewingPage,
  viewingSms,
};
