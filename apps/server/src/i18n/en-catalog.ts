import { contactPage } from './en/contact-page.ts';
import { decisionSms } from './en/decision-sms.ts';
import { importTemplate } from './en/import-template.ts';
import { legal } from './en/legal.ts';
import { linkPage } from './en/link-page.ts';
import { pages } from './en/pages.ts';
import { sms } from './en/sms.ts';
import { vacancyPage } from './en/vacancy-page.ts';
import { viewingPage } from './en/viewing-page.ts';
import { viewingSms } from './en/viewing-sms.ts';

export const EN_CATALOG = {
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
