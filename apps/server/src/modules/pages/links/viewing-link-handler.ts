import { getBookingStatus } from '@house-hunting/domain/bookings/booking-status';
import { answerViewingSchema } from '@house-hunting/domain/viewings/viewing-schemas';
import { runTransaction, type Dependencies } from '../../../dependencies.ts';
import { HttpError } from '../../../http/http-error.ts';
import { lockBooking } from '../../bookings/lock-booking.ts';
import { applyViewingAnswer } from '../../bookings/viewings/answer-viewing-service.ts';
import { letBookedUnit } from '../../listing-management/listing-status-service.ts';
import type { LinkForm, LinkHandler, LinkPage, LinkRequest } from './link-handler.ts';
import { renderExpiredLink } from './link-page-parts.ts';
import { findViewingLinkState, type ViewingLinkState } from './viewing-link-state.ts';
import { renderEndedBooking, renderSlotChoice, renderTenantQuestion } from './viewing-link-steps.ts';
import { renderActiveBooking, renderRefusal } from './viewing-page.ts';

function isActive({ booking, now }: ViewingLinkState): boolean {
  return getBookingStatus(booking, now) === 'paid';
}

async function showPage(dependencies: Dependencies, request: LinkRequest, refusal?: HttpError): Promise<LinkPage> {
  const state = await findViewingLinkState(dependencies, request);
  if (!state) return renderExpiredLink(request.language);
  if (!isActive(state)) return { bodyHtml: renderEndedBooking(state) };

  const refusalHtml = refusal ? renderRefusal(refusal.code, request.language) : '';
  return { statusCode: refusal?.statusCode, bodyHtml: refusalHtml + renderActiveBooking(state) };
}

/** An empty `date` means that the page displayed no slot. Without `date`, the answer is for the current slot. */
function toSlotInput({ date, period }: LinkForm): object | null | undefined {
  if (date === undefined) return undefined;
  return date === '' ? null : { date, period };
}

function applyForm(dependencies: Dependencies, state: ViewingLinkState, form: LinkForm): Promise<void> {
  const { answer, tenant } = form;
  return runTransaction(dependencies, async (context) => {
    const locked = await lockBooking(context.transaction, state.booking.id);
    if (answer === 'taken') return letBookedUnit(context, locked, state.phone, tenant === 'seeker');

    const { data: input, error } = answerViewingSchema.safeParse({ answer, slot: toSlotInput(form) });
    if (error) throw new HttpError('validation_failed', error.message);
    return applyViewingAnswer(context, locked.booking, state.phone, input);
  });
}

async function submitForm(dependencies: Dependencies, request: LinkRequest, form: LinkForm): Promise<LinkPage> {
  const state = await findViewingLinkState(dependencies, request);
  if (!state || !isActive(state)) return showPage(dependencies, request);

  const hasTenant = form.tenant === 'seeker' || form.tenant === 'other';
  if (form.answer === 'taken' && !hasTenant) return { bodyHtml: renderTenantQuestion(state) };
  if (form.answer === 'reschedule' && !form.period) return { bodyHtml: renderSlotChoice(state) };

  try {
    await applyForm(dependencies, state, form);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return showPage(dependencies, request, error);
  }
  return showPage(dependencies, request);
}

/** `subjectId` is a booking's id. */
export const VIEWING_LINK_HANDLER: LinkHandler = { showPage, submitForm };
