// A catalog's text needs no escaping. A lister's text does.
import type { Language } from '@house-hunting/domain/i18n/languages';
import {
  calculateMonthlyCost,
  calculateMoveInCost,
  isAgentFeeRelevant,
  type CostTotal,
} from '@house-hunting/domain/listings/listing-costs';
import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatFloor, formatSize, formatWaterDays } from '@house-hunting/domain/listings/listing-texts';
import { formatKes, formatNumber } from '@house-hunting/domain/money/kes';
import { countCalendarDays, formatDate } from '@house-hunting/domain/time/nairobi-time';
import escapeHtml from 'escape-html';
import { t } from 'i18next';
import { renderIcon, type IconName } from '../page-icons.ts';

interface Tile {
  icon: IconName;
  title: string;
  detail: string;
  isWarning?: boolean;
}

const FEEDBACK_ICONS = { matchedPhotos: 'image', hadWater: 'water', wasFeeDemanded: 'coins' } as const;
const FEEDBACK_QUESTIONS = ['matchedPhotos', 'hadWater', 'wasFeeDemanded'] as const;

function renderTiles(tiles: Tile[]): string {
  const items = tiles.map(
    ({ icon, title, detail, isWarning }) =>
      `<div class="${isWarning ? 'warning' : ''}">${renderIcon(icon)}<b>${title}</b> <span class="secondary">${detail}</span></div>`,
  );
  return `<div class="tiles">${items.join('')}</div>`;
}

export function renderFacts(listing: Listing, now: Date, lng: Language): string {
  const { floor, waterDaysPerWeek, toilet, stageWalkMinutes, hasLift, furnishing, availableFrom } = listing;
  const typeLabel =
    listing.bedrooms > 0 ? t(`listing.types.${listing.type}`, { lng }) : t('pages.facts.oneRoom', { lng });
  const tiles: Tile[] = [
    { icon: 'bed', title: formatSize(listing, lng), detail: floor === null ? typeLabel : formatFloor(floor, lng) },
  ];
  function addTile(name: 'water' | 'toilet' | 'stage' | 'lift' | 'furniture' | 'calendar', detail: string): void {
    tiles.push({ icon: name, title: t(`pages.facts.titles.${name}`, { lng }), detail });
  }

  if (waterDaysPerWeek !== null) addTile('water', formatWaterDays(waterDaysPerWeek, lng));
  if (toilet !== null) addTile('toilet', t(`listing.toilets.${toilet}`, { lng }));
  if (stageWalkMinutes !== null) addTile('stage', t('pages.facts.walk', { count: stageWalkMinutes, lng }));
  if (hasLift !== null)
    addTile('lift', hasLift ? t('pages.facts.inBlock', { lng }) : t('pages.facts.stairsOnly', { lng }));
  if (furnishing !== null) addTile('furniture', t(`listing.furnishings.${furnishing}`, { lng }));
  if (availableFrom !== null) {
    const isLater = countCalendarDays(now, availableFrom) > 0;
    const date = formatDate(availableFrom, lng);
    addTile('calendar', isLater ? t('pages.facts.fromDate', { date, lng }) : t('pages.facts.now', { lng }));
  }
  return renderTiles(tiles);
}

export function renderAmenities({ amenities }: Listing, lng: Language): string {
  if (amenities.length === 0) return '';
  const items = amenities.map((name) => `<li>${renderIcon(name)}${t(`listing.amenities.${name}`, { lng })}</li>`);
  return `<h2>${t('pages.listing.amenities', { lng })}</h2><ul class="amenities">${items.join('')}</ul>`;
}

export function renderDescription({ description }: Listing, lng: Language): string {
  if (description === '') return '';
  return `<h2>${t('pages.listing.about', { lng })}</h2><p class="description">${escapeHtml(description)}</p>`;
}

export function formatCostTotal({ amountKes, isComplete }: CostTotal, lng: Language): string {
  return isComplete ? formatKes(amountKes) : t('comparison.minimum', { amount: formatKes(amountKes), lng });
}

export function renderCosts(listing: Listing, lng: Language): string {
  function renderRow(name: 'rent' | 'charges' | 'monthly' | 'deposit' | 'agentFee' | 'moveIn', value: string): string {
    return `<dt>${t(`pages.costs.${name}`, { lng })}</dt><dd>${value}</dd>`;
  }
  function formatAmount(amountKes: number | null): string {
    if (amountKes === null) return t('comparison.notStated', { lng });
    return amountKes === 0 ? t('pages.costs.none', { lng }) : formatNumber(amountKes);
  }

  return `<h2>${t('pages.costs.title', { lng })}</h2><div class="costs"><dl>
${renderRow('rent', formatAmount(listing.rentKes))}
${renderRow('charges', formatAmount(listing.monthlyChargesKes))}
${renderRow('monthly', formatCostTotal(calculateMonthlyCost(listing), lng))}
</dl><dl>
${renderRow('deposit', formatAmount(listing.depositKes))}
${isAgentFeeRelevant(listing) ? renderRow('agentFee', formatAmount(listing.agentFeeKes)) : ''}
${renderRow('moveIn', formatCostTotal(calculateMoveInCost(listing), lng))}
</dl><p class="small secondary">${escapeHtml(listing.depositNote)}</p></div>`;
}

/** The counts of the questions that at least one paying viewer answered. */
export function renderViewerFeedback({ viewerFeedback }: Listing, lng: Language): string {
  if (!viewerFeedback) return '';
  const tiles = FEEDBACK_QUESTIONS.filter((name) => viewerFeedback[name].answerCount > 0).map((name) => {
    const { yesCount, answerCount } = viewerFeedback[name];
    return {
      icon: FEEDBACK_ICONS[name],
      title: t('pages.feedback.ratio', { yesCount, answerCount, lng }),
      detail: t(`pages.feedback.${name}`, { lng }),
      isWarning: name === 'wasFeeDemanded' ? yesCount > 0 : yesCount < answerCount / 2,
    };
  });
  return `<h2>${t('pages.feedback.title', { lng })}</h2>${renderTiles(tiles)}`;
}
