import CameraIcon from 'lucide-react-native/icons/camera';
import SheetIcon from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingDraft } from '../../api/storage/listing-drafts';
import { EMPTY_FORM_VALUES, STEP_INDEXES } from '../../components/listing/listing-form-values';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenFooter, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Caption, Heading } from '../../ui/text';
import { AdvertCard } from './advert-card';
import { StartOption } from './start-option';
import { usePastedAdvert } from './use-pasted-advert';

/** Each option replaces this screen, so that closing the next one returns to My Listings. */
export function AddListingScreen({ navigation }: ScreenProps<'AddListing'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const pastedAdvert = usePastedAdvert(openForm);

  function openForm(draft: ListingDraft): void {
    navigation.replace('ListingForm', { draft });
  }

  function openEmptyForm(): void {
    openForm({ listingId: device.createUuid(), stepIndex: STEP_INDEXES.photos, values: EMPTY_FORM_VALUES });
  }

  const footer = pastedAdvert.hasText ? (
    <ScreenFooter>
      {pastedAdvert.isUnitMissing && (
        <Caption role="alert" color="error">
          {t('addListing.advert.unitRequired')}
        </Caption>
      )}
      <Button label={t('addListing.advert.continue')} onPress={pastedAdvert.startDraft} />
    </ScreenFooter>
  ) : undefined;

  return (
    <Screen>
      <ScreenHeader title={t('listingForm.addTitle')} isClose />
      <FormBody footer={footer}>
        <Heading variant="display">{t('addListing.heading')}</Heading>
        <Column gap="md">
          <StartOption
            icon={CameraIcon}
            title={t('addListing.form.title')}
            detail={t('addListing.form.detail')}
            onPress={openEmptyForm}
          />
          <AdvertCard pastedAdvert={pastedAdvert} />
          <StartOption
            icon={SheetIcon}
            title={t('addListing.import.title')}
            detail={t('addListing.import.detail')}
            onPress={() => navigation.replace('Import')}
          />
        </Column>
      </FormBody>
    </Screen>
  );
}
