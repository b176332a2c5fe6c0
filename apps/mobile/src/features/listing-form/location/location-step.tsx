import { getAreaLabel, type Area } from '@house-hunting/domain/gazetteer/areas';
import { findNearestArea } from '@house-hunting/domain/gazetteer/nearby-areas';
import { suggestAreas } from '@house-hunting/domain/gazetteer/suggest-areas';
import { NAIROBI_CENTER, type Coordinates } from '@house-hunting/domain/geography/coordinates';
import { useFormikContext } from 'formik';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FieldPair } from '../../../components/forms/field-pair';
import type { MapViewport } from '../../../components/map/map-messages';
import { Chip } from '../../../ui/chip';
import { Field } from '../../../ui/field';
import { Row } from '../../../ui/layout';
import { FormTextField } from '../form-field';
import type { FieldValues } from '../form-validation';
import { PIN_ZOOM, PinMap } from './pin-map';

const UNSET_PIN_VIEWPORT: MapViewport = { center: NAIROBI_CENTER, zoom: 12 };
const AREA_ZOOM = 15;
const MAX_SUGGESTION_COUNT = 3;

function getPin({ lat, lng }: FieldValues): Coordinates | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}

function toAreaFields(area: Area): Pick<FieldValues, 'areaName' | 'county'> {
  return { areaName: getAreaLabel(area), county: area.county };
}

/** The area follows the pin until the user names another one. */
function applyPin(values: FieldValues, { lat, lng }: Coordinates): FieldValues {
  const previousPin = getPin(values);
  const isAreaSuggested =
    values.areaName === '' || (previousPin && values.areaName === getAreaLabel(findNearestArea(previousPin)));
  const suggestedFields = toAreaFields(findNearestArea({ lat, lng }));
  const areaFields = isAreaSuggested ? suggestedFields : { county: values.county || suggestedFields.county };
  return { ...values, ...areaFields, lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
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

export function LocationStep(): ReactElement {
  const { values, errors, touched, setValues } = useFormikContext<FieldValues>();
  const pin = getPin(values);
  const [viewport, setViewport] = useState(pin ? { center: pin, zoom: PIN_ZOOM } : UNSET_PIN_VIEWPORT);
  const [isEditingArea, setIsEditingArea] = useState(false);
  const movePin = useCallback(
    (coordinates: Coordinates) => setValues((current) => applyPin(current, coordinates)),
    [setValues],
  );

  function selectArea(area: Area): void {
    setValues((current) => ({ ...current, ...toAreaFields(area) }));
    if (!pin) setViewport({ center: { lat: area.lat, lng: area.lng }, zoom: AREA_ZOOM });
    setIsEditingArea(false);
    Keyboard.dismiss();
  }

  return (
    <>
      <Field error={touched.lat || touched.lng ? (errors.lat ?? errors.lng) : undefined}>
        <PinMap
          viewport={viewport}
          lat={values.lat}
          lng={values.lng}
          onMovePin={movePin}
          onChangeViewport={setViewport}
        />
      </Field>
      <FieldPair>
        <FormTextField
          name="areaName"
          label="Area"
          placeholder="Estate or town"
          autoCapitalize="words"
          autoCorrect={false}
          onFocus={() => setIsEditingArea(true)}
        />
        <FormTextField name="county" label="County" autoCapitalize="words" autoCorrect={false} />
      </FieldPair>
      {isEditingArea && values.areaName !== '' && <AreaChips areaText={values.areaName} onSelect={selectArea} />}
      <FormTextField
        name="arrivalNote"
        label="How to find it"
        placeholder="Building, door and a landmark"
        hint="Optional. Shown only with the exact pin."
      />
    </>
  );
}
