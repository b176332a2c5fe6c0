import type { AdvertUnit, ParsedAdvert } from '@house-hunting/domain/listings/parse-advert';
import { listAddedExcerpts } from '@house-hunting/domain/text/text-findings';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { ChipGroup } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Caption } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { formatUnit, listMissingLabels, listReadLabels } from './advert-labels';

interface AdvertSummaryProps {
  advert: ParsedAdvert;
  unit: AdvertUnit | undefined;
  onSelectUnit(unit: AdvertUnit): void;
}

/** What was read from an advert, and what was not. */
export function AdvertSummary({ advert, unit, onSelectUnit }: AdvertSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { units, description = '' } = advert;
  const readLabels = listReadLabels(advert);
  const missingLabels = units && !unit ? [] : listMissingLabels(advert);
  const isUnread = readLabels.length === 0 && !units;
  useAnnouncement(isUnread ? t('addListing.advert.unreadTitle') : readLabels.join(', '));

  if (isUnread)
    return (
      <Notice
        tone="warning"
        icon={SearchIcon}
        title={t('addListing.advert.unreadTitle')}
        message={t('addListing.advert.unreadMessage')}
      />
    );

  return (
    <>
      {units && (
        <Field label={t('addListing.advert.chooseUnit')} hint={t('addListing.advert.textKept')}>
          <ChipGroup
            choices={units.map((value) => ({ value, label: formatUnit(value) }))}
            selectedValue={unit}
            onSelect={onSelectUnit}
          />
        </Field>
      )}
      {readLabels.length > 0 && (
        <Row gap="sm" wrap>
          {readLabels.map((label, index) => (
            <Badge key={index} label={label} tone="primary" icon={CheckIcon} />
          ))}
        </Row>
      )}
      {missingLabels.length > 0 && (
        <Column gap="sm">
          <Caption>{t('addListing.advert.missingTitle')}</Caption>
          <Row gap="sm" wrap>
            {missingLabels.map((label, index) => (
              <Badge key={index} label={label} tone="warning" />
            ))}
          </Row>
        </Column>
      )}
      {advert.isDescriptionShortened && <Caption>{t('addListing.advert.shortened')}</Caption>}
      {listAddedExcerpts('', description, 'viewing_fee').length > 0 && (
        <Notice
          tone="warning"
          icon={CircleAlertIcon}
          title={t('addListing.advert.viewingFeeTitle')}
          message={t('addListing.advert.viewingFeeMessage')}
        />
      )}
    </>
  );
}
