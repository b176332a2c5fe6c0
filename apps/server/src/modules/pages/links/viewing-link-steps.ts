import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import { formatSlotDay, formatSlotHours, listViewingSlots } from '@house-hunting/domain/viewings/viewing-slots';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderBackLink, renderButton, renderForm, renderHeading, renderListing } from './link-page-parts.ts';
import type { ViewingLinkState } from './viewing-link-state.ts';

// Keeps the page under 10 kB, whatever `lockHours` is.
const MAX_SLOT_COUNT = 12;

function renderDaySlots({ now, language: lng }: ViewingLinkState, date: string, slots: ViewingSlot[]): string {
  const buttons = slots.map((slot) => {
    const label = t(`viewingPage.periods.${slot.period}.nameAndHours`, { hours: formatSlotHours(slot, lng), lng });
    return renderButton('period', slot.period, { label });
  });
  const heading = `<h2>${escapeHtml(formatSlotDay({ date }, now, lng))}</h2>`;
  return renderForm({ answer: 'reschedule', date }, heading + buttons.join(''));
}

export function renderSlotChoice(state: ViewingLinkState): string {
  const { now, expiresAt, seekerName: name, language: lng } = state;
  const slots = listViewingSlots(now, expiresAt).slice(0, MAX_SLOT_COUNT);
  const detail = t(slots.length > 0 ? 'viewingPage.slotChoice.detail' : 'viewingPage.slotChoice.empty', { name, lng });
  return [
    renderHeading(t('viewingPage.slotChoice.title', { lng }), detail),
    ...[...Map.groupBy(slots, (slot) => slot.date)].map(([date, daySlots]) => renderDaySlots(state, date, daySlots)),
    renderBackLink(lng),
  ].join('\n');
}

export function renderTenantQuestion({ listing, seekerName: name, language: lng }: ViewingLinkState): string {
  const buttons = [
    renderButton('tenant', 'other', { label: t('viewingPage.tenant.other', { lng }) }),
    renderButton('tenant', 'seeker', { label: t('viewingPage.tenant.seeker', { name, lng }) }),
  ];
  return [
    renderHeading(t('viewingPage.tenant.title', { lng }), t('viewingPage.tenant.detail', { name, lng })),
    renderListing(listing),
    renderForm({ answer: 'taken' }, buttons.join('')),
    renderBackLink(lng),
  ].join('\n');
}

/** Omits the seeker's name and number. */
export function renderEndedBooking({ booking, listing, language: lng }: ViewingLinkState): string {
  const key = `viewingPage.ended.${booking.endReason ?? 'other'}` as const;
  return renderHeading(t(`${key}.title`, { lng }), t(`${key}.detail`, { lng })) + renderListing(listing);
}
