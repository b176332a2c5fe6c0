import type { Listing } from '@house-hunting/domain/listings/listing-schemas';
import { formatDate } from '@house-hunting/domain/time/nairobi-time';
import DropletsIcon from 'lucide-react-native/icons/droplets';
import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FactTiles } from '../../components/listing/fact-tiles';
import { Section } from '../../ui/layout';
import { Caption } from '../../ui/text';

const QUESTIONS = [
  { name: 'matchedPhotos', icon: ImageIcon },
  { name: 'hadWater', icon: DropletsIcon },
  { name: 'wasFeeDemanded', icon: HandCoinsIcon },
] as const;

/** The counts of the questions that at least one paying viewer answered. */
export function ViewerFeedback({ listing: { viewerFeedback } }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  if (!viewerFeedback) return null;

  const facts = QUESTIONS.filter(({ name }) => viewerFeedback[name].answerCount > 0).map(({ name, icon }) => {
    const { yesCount, answerCount } = viewerFeedback[name];
    return {
      icon,
      title: t('listingDetail.feedback.ratio', { yesCount, answerCount }),
      detail: t(`listingDetail.feedback.${name}`),
      isWarning: name === 'wasFeeDemanded' ? yesCount > 0 : yesCount < answerCount / 2,
    };
  });
  return (
    <Section title={t('listingDetail.feedback.title')}>
      <FactTiles facts={facts} />
      <Caption>{t('listingDetail.feedback.latest', { date: formatDate(viewerFeedback.latestAt) })}</Caption>
    </Section>
  );
}
