import type { User } from '@house-hunting/domain/accounts/account-schemas';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { t } from 'i18next';
import { z } from 'zod';
import type { ListingRow } from '../../../database/tables.ts';
import type { Dependencies } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { listBookedUnits } from '../../listing-management/own-listing-repository.ts';
import {
  canMarkLetByReminder,
  confirmVacancyByReminder,
  markLetByReminder,
} from '../../listing-management/vacancy-answer-service.ts';
import { countDueListings, listDueListings } from '../../listing-management/vacancy-repository.ts';
import { confirmDueVacancies } from '../../listing-management/vacancy-service.ts';
import { toListingPreview } from '../../listings/listing-mappers.ts';
import { getListingRow } from '../../listings/listing-repository.ts';
import { requireOwner } from '../../users/authorization.ts';
import { findUser } from '../../users/user-repository.ts';
import type { LinkForm, LinkHandler, LinkPage, LinkRequest } from './link-handler.ts';
import { renderExpiredLink } from './link-page-parts.ts';
import {
  renderDueListings,
  renderLetQuestion,
  renderResult,
  renderVacancyRefusal,
  type VacancyListing,
} from './vacancy-page.ts';

const MAX_LISTING_COUNT = 5;
// Keeps the question under 10 kB.
const MAX_BOOKING_COUNT = 10;

interface VacancyRequest {
  lister: User;
  language: Language;
  /** The index of the first due listing to display. */
  offset: number;
}

const offsetSchema = z.coerce.number().int().min(0).catch(0);
const answerSchema = z.object({
  answer: z.enum(['confirm', 'taken']),
  listingId: z.uuid(),
  vacantUnitCount: z.string().regex(/^\d+$/).transform(Number).optional(),
});

function toVacancyListing(listing: ListingRow, publicUrl: string): VacancyListing {
  return { ...toListingPreview(listing, publicUrl), id: listing.id, vacantUnitCount: listing.vacantUnitCount };
}

async function renderList({ database, config, clock }: Dependencies, request: VacancyRequest): Promise<string> {
  const now = clock.now();
  const totalCount = await countDueListings(database, request.lister.id, now);
  const offset = request.offset < totalCount ? request.offset : 0;
  const rows = await listDueListings(database, request.lister.id, now, { offset, limit: MAX_LISTING_COUNT });
  const listings = rows.map((row) => toVacancyListing(row, config.publicUrl));
  return renderDueListings({ listings, offset, totalCount }, request.language);
}

async function renderQuestion(dependencies: Dependencies, listing: ListingRow, language: Language): Promise<string> {
  const { database, config, clock } = dependencies;
  const bookings = await listBookedUnits(database, [listing.id], clock.now());
  if (bookings.length > MAX_BOOKING_COUNT)
    throw new HttpError('listing_has_booking', `Listing has over ${MAX_BOOKING_COUNT} active bookings`);
  return renderLetQuestion(toVacancyListing(listing, config.publicUrl), bookings, language);
}

function createAlreadyAnsweredError({ id, status }: ListingRow): HttpError {
  return new HttpError('already_decided', `Listing has another answer: listingId=${id}, status=${status}`);
}

/** A form without `bookingIds` has not passed the question yet. */
async function submitTaken(
  dependencies: Dependencies,
  request: VacancyRequest,
  listing: ListingRow,
  form: LinkForm,
): Promise<string> {
  if (form.bookingIds !== undefined) {
    const expectedBookingIds = form.bookingIds.split(',').filter(Boolean);
    const tenantBookingIds = expectedBookingIds.filter((bookingId) => form[`tenant.${bookingId}`]);
    await markLetByReminder(dependencies, listing.id, { expectedBookingIds, tenantBookingIds });
  } else if (canMarkLetByReminder(listing, dependencies.clock.now())) {
    return renderQuestion(dependencies, listing, request.language);
  }

  const { status, title } = await getListingRow(dependencies.database, listing.id);
  if (status !== 'let') throw createAlreadyAnsweredError(listing);
  const resultHtml = renderResult(t('vacancyPage.results.let', { lng: request.language }), title);
  return resultHtml + (await renderList(dependencies, request));
}

async function submitVacant(
  dependencies: Dependencies,
  request: VacancyRequest,
  listingId: string,
  vacantUnitCount: number | undefined,
): Promise<string> {
  await confirmVacancyByReminder(dependencies, listingId, vacantUnitCount);

  const listing = await getListingRow(dependencies.database, listingId);
  const count = vacantUnitCount ?? listing.vacantUnitCount;
  if (listing.status !== 'approved' || listing.vacantUnitCount !== count) throw createAlreadyAnsweredError(listing);
  const resultHtml = renderResult(t('vacancyPage.results.vacant', { count, lng: request.language }), listing.title);
  return resultHtml + (await renderList(dependencies, request));
}

async function applyForm(dependencies: Dependencies, request: VacancyRequest, form: LinkForm): Promise<string> {
  if (form.answer === undefined) return renderList(dependencies, request);
  if (form.answer === 'confirm_all') {
    await confirmDueVacancies(dependencies, request.lister);
    const resultHtml = renderResult(t('vacancyPage.results.allConfirmed', { lng: request.language }));
    return resultHtml + (await renderList(dependencies, request));
  }

  const { data: input, error } = answerSchema.safeParse(form);
  if (error) throw new HttpError('validation_failed', error.message);
  const listing = await getListingRow(dependencies.database, input.listingId);
  requireOwner(listing, request.lister);

  return input.answer === 'taken' || input.vacantUnitCount === 0
    ? submitTaken(dependencies, request, listing, form)
    : submitVacant(dependencies, request, listing.id, input.vacantUnitCount);
}

async function submitForm(
  dependencies: Dependencies,
  { link, language }: LinkRequest,
  form: LinkForm,
): Promise<LinkPage> {
  const lister = await findUser(dependencies.database, link.subjectId);
  if (!lister) return renderExpiredLink(language);

  const request = { lister, language, offset: offsetSchema.parse(form.offset) };
  try {
    return { bodyHtml: await applyForm(dependencies, request, form) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const bodyHtml = renderVacancyRefusal(error.code, language) + (await renderList(dependencies, request));
    return { statusCode: error.statusCode, bodyHtml };
  }
}

async function showPage(dependencies: Dependencies, { link, language }: LinkRequest): Promise<LinkPage> {
  const lister = await findUser(dependencies.database, link.subjectId);
  if (!lister) return renderExpiredLink(language);
  return { bodyHtml: await renderList(dependencies, { lister, language, offset: 0 }) };
}

/** `subjectId` is the lister's id. */
export const VACANCY_LINK_HANDLER: LinkHandler = { showPage, submitForm };
