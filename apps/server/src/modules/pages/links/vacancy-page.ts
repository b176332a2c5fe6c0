import type { ErrorCode } from '@house-hunting/domain/errors/error-codes';
import type { Language } from '@house-hunting/domain/i18n/languages';
import type { ListingPreview } from '@house-hunting/domain/listings/listing-schemas';
import { VACANCY_STALE_DAYS } from '@house-hunting/domain/listings/vacancy';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import {
  renderBackLink,
  renderButton,
  renderCard,
  renderForm,
  renderHeading,
  renderListing,
  renderRefusalCard,
} from './link-page-parts.ts';

export interface VacancyListing extends ListingPreview {
  id: string;
  vacantUnitCount: number;
}

export interface DueListings {
  /** From `offset` on. The page displays as many of them as fit. */
  listings: VacancyListing[];
  offset: number;
  totalCount: number;
}

// With the layout, a notice and the last form, the page stays under 10 kB.
const MAX_LISTINGS_BYTE_COUNT = 4200;

function renderUnitCountForm(fields: Record<string, string>, count: number, lng: Language): string {
  const input = `<input name="vacantUnitCount" type="number" inputmode="numeric" min="0" max="${count}" required>`;
  const button = renderButton('answer', 'confirm', { label: t('vacancyPage.saveCount', { lng }) });
  const label = `<label class="field">${escapeHtml(t('vacancyPage.unitsLeft', { lng }))}${input}</label>`;
  return renderForm(fields, `<div class="row">${label}${button}</div>`);
}

function renderDueListing(listing: VacancyListing, offset: number, lng: Language): string {
  const { id, vacantUnitCount: count } = listing;
  const fields = { listingId: id, offset: String(offset) };
  const buttons = [
    renderButton('answer', 'confirm', { label: t('vacancyPage.confirm', { count, lng }), variant: 'primary' }),
    renderButton('answer', 'taken', { label: t('vacancyPage.taken', { count, lng }) }),
  ];
  const answerForm = renderForm(fields, `<div class="row">${buttons.join('')}</div>`);
  const countForm = count > 1 ? renderUnitCountForm(fields, count, lng) : '';
  return `<section>${renderListing(listing)}${answerForm}${countForm}</section>`;
}

function takeFittingSections(sections: string[]): string[] {
  let byteCount = 0;
  return sections.filter((section, index) => {
    byteCount += Buffer.byteLength(section);
    return index === 0 || byteCount <= MAX_LISTINGS_BYTE_COUNT;
  });
}

export function renderDueListings({ listings, offset, totalCount: count }: DueListings, lng: Language): string {
  if (count === 0) return renderHeading(t('vacancyPage.done.title', { lng }), t('vacancyPage.done.detail', { lng }));

  const sections = takeFittingSections(listings.map((listing) => renderDueListing(listing, offset, lng)));
  const showOthers = renderButton('offset', String(offset + sections.length), {
    label: t('vacancyPage.showOthers', { lng }),
  });
  const confirmAll = renderButton('answer', 'confirm_all', { label: t('vacancyPage.confirmAll', { count, lng }) });
  return [
    renderHeading(t('vacancyPage.title', { lng }), t('vacancyPage.detail', { count, days: VACANCY_STALE_DAYS, lng })),
    ...sections,
    count > 1 ? `<section>${renderForm({}, (sections.length < count ? showOthers : '') + confirmAll)}</section>` : '',
  ].join('\n');
}

export interface BookedSeeker {
  bookingId: string;
  seekerName: string;
}

function renderTenantChoice(seekers: BookedSeeker[], lng: Language): string {
  if (seekers.length === 0) return '';
  const checkboxes = seekers.map(({ bookingId, seekerName }) => {
    const name = seekerName || t('vacancyPage.question.unnamedSeeker', { lng });
    const label = escapeHtml(t('vacancyPage.question.tenant', { name, lng }));
    return `<label class="card"><input type="checkbox" name="tenant.${escapeHtml(bookingId)}">${label}</label>`;
  });
  return `<h2>${escapeHtml(t('vacancyPage.question.tenants', { lng }))}</h2>
<p class="secondary">${escapeHtml(t('vacancyPage.question.tenantsDetail', { lng }))}</p>${checkboxes.join('')}`;
}

export function renderLetQuestion(listing: VacancyListing, seekers: BookedSeeker[], lng: Language): string {
  const { id, vacantUnitCount: count } = listing;
  const label = t('vacancyPage.question.submit', { lng });
  return [
    renderHeading(t('vacancyPage.question.title', { lng }), t('vacancyPage.question.detail', { count, lng })),
    renderListing(listing),
    renderForm(
      { listingId: id, bookingIds: seekers.map(({ bookingId }) => bookingId).join() },
      renderTenantChoice(seekers, lng) + renderButton('answer', 'taken', { label, variant: 'primary' }),
    ),
    renderBackLink(lng),
  ].join('\n');
}

export function renderResult(title: string, listingTitle?: string): string {
  return renderCard({ icon: 'check', tone: 'success', title, detail: listingTitle });
}

const EXPLAINED_CODES = [
  'already_decided',
  'bookings_changed',
  'listing_has_booking',
  'unit_count_changed',
  'unit_count_below_bookings',
] as const;

export function renderVacancyRefusal(errorCode: ErrorCode, lng: Language): string {
  const key = EXPLAINED_CODES.find((code) => code === errorCode) ?? 'other';
  return renderRefusalCard(t('vacancyPage.refusals.title', { lng }), t(`vacancyPage.refusals.${key}`, { lng }));
}
