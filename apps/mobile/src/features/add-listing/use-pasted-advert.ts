import { parseAdvert, type AdvertUnit, type ParsedAdvert } from '@house-hunting/domain/listings/parse-advert';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useStore } from 'zustand';
import { saveDraft, type ListingDraft } from '../../api/storage/listing-drafts';
import { useAction } from '../../api/use-action';
import { useSignedInState } from '../../api/viewer-context';
import { STEP_INDEXES } from '../../components/listing/listing-form-values';
import { useKnownContacts } from '../../components/listing/use-known-contacts';
import { useDevice } from '../../device/device-context';
import { toAdvertFormValues } from './advert-form-values';

const PARSE_DEBOUNCE_MS = 300;

export interface PastedAdvert {
  text: string;
  hasText: boolean;
  setText(text: string): void;
  /** True while the latest `text` could not be written to storage. */
  isUnsaved: boolean;
  /** What the text says about the chosen unit. Undefined until a text has been parsed. */
  advert: ParsedAdvert | undefined;
  /** The chosen one of `advert.units`. */
  unit: AdvertUnit | undefined;
  selectUnit(unit: AdvertUnit): void;
  /** True after `startDraft` was refused, because no unit is chosen. */
  isUnitMissing: boolean;
  startDraft(): void;
}

/** Without a choice, the unit is the one that `parseAdvert` chose, if any. */
function findUnit(advert: ParsedAdvert, choice: AdvertUnit | undefined): AdvertUnit | undefined {
  const findUnitOfSize = ({ type, bedrooms }: AdvertUnit): AdvertUnit | undefined =>
    advert.units?.find((unit) => unit.bedrooms === bedrooms && unit.type === type);
  return (choice && findUnitOfSize(choice)) ?? findUnitOfSize(advert);
}

export function usePastedAdvert(onDraftStarted: (draft: ListingDraft) => void): PastedAdvert {
  const device = useDevice();
  const { listerContact, recentContacts } = useKnownContacts();
  const { draftStore, pastedAdvertStore } = useSignedInState().storage;
  const text = useStore(pastedAdvertStore, (state) => state.text);
  const [isUnsaved, setIsUnsaved] = useState(false);
  const [choice, setChoice] = useState<AdvertUnit>();
  const [wasRefused, setWasRefused] = useState(false);

  // The leading call shows a paste at once, and typing is parsed when it pauses.
  const [parsedText] = useDebounce(text.trim(), PARSE_DEBOUNCE_MS, { leading: true });
  const advert = useMemo(() => (parsedText ? parseAdvert(parsedText) : undefined), [parsedText]);
  const unit = advert && findUnit(advert, choice);
  const hasText = text.trim() !== '';

  function setText(nextText: string): void {
    pastedAdvertStore.saveState({ text: nextText }).then(
      () => setIsUnsaved(false),
      () => setIsUnsaved(true),
    );
  }

  const startAction = useAction(async () => {
    // `advert` lags behind the last keystrokes.
    const latestAdvert = parseAdvert(text);
    const latestUnit = findUnit(latestAdvert, choice);
    if (latestAdvert.units && !latestUnit) {
      device.triggerHaptic('error');
      setWasRefused(true);
      return;
    }

    const values = toAdvertFormValues({ ...latestAdvert, ...latestUnit }, [...recentContacts, listerContact]);
    const draft = { listingId: device.createUuid(), stepIndex: STEP_INDEXES.photos, values };
    // The form reports a failed write and retries it, and the text stays until a write has succeeded.
    const isDraftSaved = await saveDraft(draftStore, draft).then(
      () => true,
      () => false,
    );
    onDraftStarted(draft);
    if (isDraftSaved && !latestAdvert.units) setText('');
  });

  return {
    text,
    hasText,
    setText,
    isUnsaved,
    advert: hasText && advert ? { ...advert, ...unit } : undefined,
    unit,
    selectUnit: setChoice,
    isUnitMissing: wasRefused && advert?.units !== undefined && unit === undefined,
    startDraft: startAction.runAction,
  };
}
