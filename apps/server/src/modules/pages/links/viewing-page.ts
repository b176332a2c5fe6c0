import type { ErrorCode } from '@house-hunting/domain/errors/error-codes';
import type { Language } from '@house-hunting/domain/i18n/languages';
import { formatPhone } from '@house-hunting/domain/phones/phone-number';
import { formatDateTime } from '@house-hunting/domain/time/nairobi-time';
import type { ViewingSlot } from '@house-hunting/domain/viewings/viewing-schemas';
import { formatSlotDay, getSlotEnd } from '@house-hunting/domain/viewings/viewing-slots';
import { t } from 'i18next';
import {
  renderButton,
  renderCard,
  renderForm,
  renderHeading,
  renderLink,
  renderListing,
  renderRefusalCard,
  type Card,
} from './link-page-parts.ts';
import type { ViewingLinkState } from './viewing-link-state.ts';

type ViewingPhase = 'unscheduled' | 'available' | 'requested' | 'confirmed' | 'proposed' | 'passed' | 'took_it';

function getViewingPhase({ viewing, now }: ViewingLinkState): ViewingPhase {
  if (viewing?.outcome === 'took_it') return 'took_it';
  if (!viewing?.slot || !viewing.status) return viewing?.answeredAt ? 'available' : 'unscheduled';
  return getSlotEnd(viewing.slot) <= now ? 'passed' : viewing.status;
}

function toSlotCard({ now, language: lng }: ViewingLinkState, slot: ViewingSlot): Card {
  return {
    icon: 'calendar',
    title: t(`viewingPage.periods.${slot.period}.dayAndName`, { day: formatSlotDay(slot, now, lng), lng }),
    detail: t(`viewingPage.periods.${slot.period}.hours`, { lng }),
  };
}

function findStatusCard(state: ViewingLinkState, phase: ViewingPhase): Card | undefined {
  const { viewing, otherContactName: contact, seekerName: name, language: lng } = state;
  if (phase === 'requested' || phase === 'took_it') return undefined;
  if (phase === 'unscheduled' || phase === 'passed') {
    const title = t(`viewingPage.status.${phase}.title`, { lng });
    return { icon: 'clock', title, detail: t(`viewingPage.status.${phase}.detail`, { name, lng }) };
  }

  const detail = t(`viewingPage.status.${phase}.detail`, { name, lng });
  if (viewing?.isAgreedByPhone)
    return { icon: 'check', tone: 'success', title: t('viewingPage.status.agreedByPhone', { lng }), detail };

  const title = contact
    ? t(`viewingPage.status.${phase}.byContact`, { contact, lng })
    : t(`viewingPage.status.${phase}.byYou`, { lng });
  return phase === 'proposed'
    ? { icon: 'clock', tone: 'warning', title, detail }
    : { icon: 'check', tone: 'success', title, detail };
}

function renderCallLink({ seekerPhone, language: lng }: ViewingLinkState): string {
  if (!seekerPhone) return '';
  const label = t('viewingPage.call', { phone: formatPhone(seekerPhone), lng });
  return renderLink(`tel:${seekerPhone}`, { label, icon: 'phone' });
}

function renderTookIt(state: ViewingLinkState): string {
  const { seekerName: name, language: lng } = state;
  const button = renderButton('answer', 'taken', { label: t('viewingPage.markLet', { lng }), variant: 'primary' });
  return [
    renderHeading(t('viewingPage.tookIt.title', { name, lng }), t('viewingPage.tookIt.detail', { lng })),
    renderListing(state.listing),
    renderForm({}, button + renderCallLink(state)),
  ].join('\n');
}

function renderActions(state: ViewingLinkState, phase: ViewingPhase): string {
  const { viewing, language: lng } = state;
  const slot = viewing?.slot;
  const confirmButton = renderButton('answer', 'confirm', {
    label: t(slot ? 'viewingPage.confirm' : 'viewingPage.confirmAvailable', { lng }),
    icon: 'check',
    variant: 'primary',
  });
  const rescheduleButton = renderButton('answer', 'reschedule', {
    label: t(slot ? 'viewingPage.reschedule' : 'viewingPage.schedule', { lng }),
    icon: 'clock',
    variant: phase === 'passed' ? 'primary' : undefined,
  });
  const takenButton = renderButton('answer', 'taken', { label: t('viewingPage.taken', { lng }), variant: 'danger' });

  const awaitsAnswer = phase === 'requested' || phase === 'unscheduled';
  const confirmForm = awaitsAnswer ? renderForm(slot ?? { date: '' }, confirmButton) : '';
  return confirmForm + renderForm({}, rescheduleButton + renderCallLink(state) + takenButton);
}

export function renderActiveBooking(state: ViewingLinkState): string {
  const { viewing, seekerName: name, expiresAt, language: lng } = state;
  const phase = getViewingPhase(state);
  if (phase === 'took_it') return renderTookIt(state);

  const cards = [viewing?.slot ? toSlotCard(state, viewing.slot) : undefined, findStatusCard(state, phase)];
  return [
    renderHeading(
      t('viewingPage.title', { name, lng }),
      t('viewingPage.reservedUntil', { dateTime: formatDateTime(expiresAt, lng), lng }),
    ),
    renderListing(state.listing),
    ...cards.filter((card) => card !== undefined).map(renderCard),
    renderActions(state, phase),
  ].join('\n');
}

export function renderRefusal(code: ErrorCode, lng: Language): string {
  const isExplained =
    code === 'viewing_changed' || code === 'viewing_limit_reached' || code === 'viewing_slot_unavailable';
  const detail = t(`viewingPage.refusals.${isExplained ? code : 'other'}`, { lng });
  return renderRefusalCard(t('viewingPage.refusals.title', { lng }), detail);
}
