import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderButton, renderCard, renderForm, renderHeading, renderListing } from './link-page-parts.ts';

export interface ContactPageState {
  language: Language;
  status: 'waiting' | 'confirmed' | 'declined';
  listerName: string;
  /** Undefined when no listing names the number. */
  listed: { contact: Contact; listing: ListingPreview; otherListingCount: number } | undefined;
}

/** A second step that needs neither JavaScript nor a request. */
function renderDisclosure(summary: string, className: string, detail: string, buttonHtml: string): string {
  return `<details><summary class="action ${className}">${escapeHtml(summary)}</summary>
<p>${escapeHtml(detail)}</p>${renderForm({}, buttonHtml)}</details>`;
}

function renderListedContact({ listed, status, language: lng }: ContactPageState): string {
  if (!listed) return `<p>${escapeHtml(t('contactPage.notListed', { lng }))}</p>`;

  const { contact, listing, otherListingCount: count } = listed;
  const card = renderCard({
    icon: status === 'confirmed' ? 'check' : 'phone',
    tone: status === 'confirmed' ? 'success' : undefined,
    title: contact.name,
    detail: t(`contactPage.roles.${contact.role}`, { lng }),
  });
  const others =
    count > 0 ? `<p class="secondary">${escapeHtml(t('contactPage.otherListings', { count, lng }))}</p>` : '';
  return renderListing(listing) + card + others;
}

function renderAnswers({ status, listerName: lister, language: lng }: ContactPageState): string {
  if (status === 'declined') {
    const allow = renderButton('answer', 'confirm', { label: t('contactPage.allow', { lng }) });
    return renderDisclosure(t('contactPage.undo', { lng }), '', t('contactPage.undoDetail', { lister, lng }), allow);
  }

  const decline = renderDisclosure(
    t(status === 'waiting' ? 'contactPage.decline' : 'contactPage.declineLater', { lng }),
    'danger',
    t('contactPage.declineDetail', { lister, lng }),
    renderButton('answer', 'decline', { label: t('contactPage.declineNow', { lng }), variant: 'danger' }),
  );
  if (status === 'confirmed') return decline;

  const label = t('contactPage.confirm', { lng });
  return renderForm({}, renderButton('answer', 'confirm', { label, icon: 'check', variant: 'primary' })) + decline;
}

export function renderContactPage(state: ContactPageState): string {
  const { status, listerName: lister, language: lng } = state;
  return [
    renderHeading(
      t(`contactPage.${status}.title`, { lister, lng }),
      t(`contactPage.${status}.detail`, { lister, lng }),
    ),
    status === 'declined' ? '' : renderListedContact(state),
    renderAnswers(state),
    `<a class="note" href="/legal/privacy?lang=${lng}">${escapeHtml(t('contactPage.privacy', { lng }))}</a>`,
  ].join('\n');
}
