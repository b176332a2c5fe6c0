import { getAreaLabel } from '@house-hunting/domain/gazetteer/areas';
import { listAreasNear } from '@house-hunting/domain/gazetteer/nearby-areas';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSettings } from '../../api/shared-queries';
import type { HtmlViewHandle } from '../../device/device';
import { useDevice } from '../../device/device-context';
import { useLanguage } from '../../i18n/language-provider';
import { Column } from '../../ui/layout';
import { useColors, useIsDarkTheme } from '../../ui/theme';
import { MapFailure } from './map-failure';
import type { MapContent, MapEvent, MapFailureCause, MapState } from './map-messages';

const AREA_LABEL_COUNT = 16;

interface MapViewProps extends MapContent {
  label: string;
  /** The map is interactive when this is given. */
  onEvent?(event: MapEvent): void;
}

/** Fills its parent. */
export function MapView({ label, onEvent, ...content }: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const { HtmlView, readMapPage } = useDevice();
  const { language } = useLanguage();
  const colors = useColors();
  const isDark = useIsDarkTheme();
  const tileUrl = useAppSettings()?.mapTileUrl;
  const htmlViewRef = useRef<HtmlViewHandle>(null);
  const [html, setHtml] = useState<string>();
  const [failureCause, setFailureCause] = useState<MapFailureCause>();
  const [{ lat, lng }, setCenter] = useState(content.viewport.center);
  const areaLabels = useMemo(
    () =>
      listAreasNear({ lat, lng }, AREA_LABEL_COUNT).map((area) => ({
        label: getAreaLabel(area),
        lat: area.lat,
        lng: area.lng,
      })),
    [lat, lng],
  );

  const state: MapState = {
    ...content,
    type: 'state',
    tileUrl,
    language,
    title: label,
    attribution: t('common.map.attribution'),
    isDark,
    colors,
    areaLabels,
  };
  const stateJson = JSON.stringify(state);
  useEffect(() => htmlViewRef.current?.postMessage(stateJson), [stateJson, html]);

  function handleEvent(event: MapEvent): void {
    if (event.type === 'failed') setFailureCause(event.cause);
    if (event.type === 'ready') htmlViewRef.current?.postMessage(stateJson);
    if (event.type === 'moved') setCenter(event.center);
    onEvent?.(event);
  }

  const handleReadError = useEffectEvent(() => handleEvent({ type: 'failed', cause: 'unreadablePage' }));
  useEffect(() => {
    readMapPage().then(setHtml, () => handleReadError());
  }, [readMapPage]);

  return (
    <Column fill style={{ backgroundColor: colors.surface }}>
      {failureCause && <MapFailure cause={failureCause} />}
      {!failureCause && html !== undefined && (
        <HtmlView
          ref={htmlViewRef}
          html={html}
          accessibilityLabel={label}
          isInteractive={onEvent !== undefined}
          onMessage={(message) => handleEvent(JSON.parse(message))}
        />
      )}
    </Column>
  );
}
