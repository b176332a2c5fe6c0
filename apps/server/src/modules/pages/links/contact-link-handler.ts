import { t } from 'i18next';
import type { Dependencies } from '../../../dependencies.ts';
import { answerContactRequest } from '../../listing-management/contact-answer-service.ts';
import { findConfirmation } from '../../listings/contact-confirmations/confirmation-repository.ts';
import { listConfirmationContacts } from '../../listings/contact-confirmations/contact-answers.ts';
import { toListingPreview } from '../../listings/listing-mappers.ts';
import { getListingIncludingDeleted } from '../../listings/listing-repository.ts';
import { findUser } from '../../users/user-repository.ts';
import { renderContactPage } from './contact-page.ts';
import type { LinkForm, LinkHandler, LinkPage, LinkRequest } from './link-handler.ts';
import { renderExpiredLink, renderInvalidForm } from './link-page-parts.ts';

async function showPage({ database, config }: Dependencies, { link, language }: LinkRequest): Promise<LinkPage> {
  const confirmation = await findConfirmation(database, link.subjectId);
  const lister = await findUser(database, link.listerId);
  if (!confirmation || !lister) return renderExpiredLink(language);

  const [contact, ...otherContacts] = await listConfirmationContacts(database, config.authSecret, confirmation);
  const listed = contact && {
    contact,
    listing: toListingPreview(await getListingIncludingDeleted(database, contact.listingId), config.publicUrl),
    otherListingCount: otherContacts.length,
  };
  const status = confirmation.status === 'not_asked' ? 'waiting' : confirmation.status;
  const listerName = lister.displayName || t('contactPage.unnamedLister', { lng: language });
  return { bodyHtml: renderContactPage({ language, status, listerName, listed }) };
}

async function submitForm(dependencies: Dependencies, request: LinkRequest, { answer }: LinkForm): Promise<LinkPage> {
  if (answer !== 'confirm' && answer !== 'decline') return renderInvalidForm(request.language);

  const confirmation = await findConfirmation(dependencies.database, request.link.subjectId);
  const status = answer === 'confirm' ? 'confirmed' : 'declined';
  if (confirmation) await answerContactRequest(dependencies, confirmation, status);
  return showPage(dependencies, request);
}

/** `subjectId` is a contact confirmation's id. */
export const CONTACT_LINK_HANDLER: LinkHandler = { showPage, submitForm };
