import { getAreaLabel, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea, isNearArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import { NAIROBI_CENTER, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { useFormikContext } from 'formik';
import { t } from 'i18next';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useCallback, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldPair } from '../../../components/forms/field-pair';
import type { MapViewport } from '../../../components/map/map-messages';
import { Chip } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { CompactTextProvider } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { ErrorAnchor } from '../error-focus';
import { FormTextField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { applyChangesWithTitle } from '../suggested-title';
import { LocateButton, LocateStatus } from './locate-button';
import { findNamedArea, getAreaChanges, getPin, getPinChanges } from './location-changes';
import { PinMap } from './pin-map';
import type { Locator } from './use-locator';
import { UsualRentNotice } from './usual-rent-notice';

const UNSET_PIN_VIEWPORT: MapViewport = { center: NAIROBI_CENTER, zoom: 12 };
const PIN_ZOOM = 16;
const AREA_ZOOM = 15;
const MAX_SUGGESTION_COUNT = 3;

function getInitialViewport(values: FieldValues): MapViewport {
  const pin = getPin(values);
  if (pin) return { center: pin, zoom: PIN_ZOOM };
  const area = findNamedArea(values);
  return area ? { center: { lat: area.lat, lng: area.lng }, zoom: AREA_ZOOM } : UNSET_PIN_VIEWPORT;
}

function getDistantPinHint(values: FieldValues): string | undefined {
  const pin = getPin(values);
  const area = findNamedArea(values);
  if (!pin || !area || isNearArea(pin, area)) return undefined;
  return t('listingForm.location.distantPin', {
    pinArea: getAreaLabel(findNearestArea(pin)),
    namedArea: getAreaLabel(area),
  });
}

function AreaChips({ areaText, onSelect }: { areaText: string; onSelect(area: Area): void }): ReactElement {
  const areas = suggestAreas(areaText).filter((area) => area.kind !== 'county');
  return (
    <Row gap="sm" wrap>
      {areas.slice(0, MAX_SUGGESTION_COUNT).map((area) => (
        <Chip key={area.name} icon={MapPinIcon} label={area.name} onPress={() => onSelect(area)} />
      ))}
    </Row>
  );
}

export interface LocationStepHandle {
  /** Sets the pin and centers the map on it. */
  showPin(coordinates: Coordinates): void;
}

export function LocationStep({ ref, locator }: { ref: Ref<LocationStepHandle>; locator: Locator }): ReactElement {
  const { t } = useTranslation();
  const { values, errors, touched, setValues } = useFormikContext<FieldValues>();
  const [viewport, setViewport] = useState(() => getInitialViewport(values));
  const [isEditingArea, setIsEditingArea] = useState(false);
  const movePin = useCallback(
    (coordinates: Coordinates) =>
      setValues((current) => applyChangesWithTitle(current, getPinChanges(current, coordinates))),
    [setValues],
  );

  function centerMap({ lat, lng }: Coordinates, zoom: number): void {
    setViewport(({ requestCount = 0 }) => ({ center: { lat, lng }, zoom, requestCount: requestCount + 1 }));
  }

  useImperativeHandle(ref, () => ({
    showPin(coordinates) {
      centerMap(coordinates, PIN_ZOOM);
      movePin(coordinates);
    },
  }));

  function selectArea(area: Area): void {
    const changes = getAreaChanges(values, area);
    setValues((current) => applyChangesWithTitle(current, changes));
    if (!getPin(changes)) centerMap(area, AREA_ZOOM);
    setIsEditingArea(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <ErrorAnchor fieldName={errors.lat ? 'lat' : 'lng'}>
        <Field
          hint={getDistantPinHint(values)}
          error={touched.lat || touched.lng ? (errors.lat ?? errors.lng) : undefined}
        >
          <View>
            <PinMap viewport={viewport} lat={values.lat} lng={values.lng} onMovePin={movePin} />
            <View style={styles.locateButton}>
              <CompactTextProvider>
                <LocateButton locator={locator} placement="map" />
              </CompactTextProvider>
            </View>
          </View>
          <LocateStatus locator={locator} />
        </Field>
      </ErrorAnchor>
      <FieldPair>
        <FormTextField
          name="areaName"
          label={t('listingForm.location.area')}
          placeholder={t('listingForm.location.areaPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => setIsEditingArea(true)}
          onChangeText={(areaName) => setValues((current) => applyChangesWithTitle(current, { areaName }))}
        />
        <FormTextField
          name="county"
          label={t('listingForm.location.county')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </FieldPair>
      {isEditingArea && values.areaName !== '' && <AreaChips areaText={values.areaName} onSelect={selectArea} />}
      <UsualRentNotice />
      <FormTextField
        name="arrivalNote"
        label={t('listingForm.location.arrivalNote')}
        placeholder={t('listingForm.location.arrivalNotePlaceholder')}
        hint={t('listingForm.location.arrivalNoteHint')}
      />
    </>
  );
}

// The bottom offset clears the map's scale and attribution.
const styles = StyleSheet.create({ locateButton: { position: 'absolute', left: SPACING.md, bottom: SPACING.xxl } });
