import CameraIcon from 'lucide-react-native/icons/camera';
import SheetIcon from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FORM_VALUES, STEP_INDEXES } from '../../components/listing/listing-form-values';
import type { ScreenProps } from '../../components/routes';
import { Screen, ScreenHeader } from '../../components/screen/screen';
import { FormBody } from '../../components/screen/screen-body';
import { useDevice } from '../../device/device-context';
import { Column } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { StartOption } from './start-option';

/** Each option replaces this screen, so that closing the next one returns to My Listings. */
export function AddListingScreen({ navigation }: ScreenProps<'AddListing'>): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();

  function openEmptyForm(): void {
    navigation.replace('ListingForm', {
      draft: { listingId: device.createUuid(), stepIndex: STEP_INDEXES.photos, values: EMPTY_FORM_VALUES },
    });
  }

  return (
    <Screen>
      <ScreenHeader title={t('listingForm.addTitle')} isClose />
      <FormBody>
        <Heading variant="display">{t('addListing.heading')}</Heading>
        <Column gap="md">
          <StartOption
            icon={CameraIcon}
            title={t('addListing.form.title')}
            detail={t('addListing.form.detail')}
            onPress={openEmptyForm}
          />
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
