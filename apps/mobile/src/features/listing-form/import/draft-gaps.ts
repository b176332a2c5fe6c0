import { listingInputSchema } from '@house-hunting/domain/listings/listing-input-schema';
import type { ListingFormValues } from '../../../api/storage/listing-drafts';
import { getFieldStepIndex, getFormErrors, hasAgentContact, listInvalidFields } from '../form-validation';

export interface DraftGap {
  kind: 'vacancy' | 'photos' | 'pin' | 'contact' | 'agentFee' | 'invalidValue';
  /** The form's step that fills it. */
  stepIndex: number;
}

export function hasContact({ contacts }: Pick<ListingFormValues, 'contacts'>): boolean {
  return listingInputSchema.shape.contacts.safeParse(contacts).success;
}

function findGaps(values: ListingFormValues): DraftGap[] {
  const checks: [DraftGap['kind'], fieldName: string, isMissing: boolean][] = [
    ['vacancy', 'vacantUnitCount', values.vacantUnitCount === 0],
    ['photos', 'photoIds', values.photos.length === 0],
    ['pin', 'lat', values.lat === null],
    ['contact', 'contacts.0.phone', values.contacts.every(({ phone }) => phone === '')],
    ['agentFee', 'agentFeeKes', values.agentFeeKes === '' && hasAgentContact(values)],
  ];
  const gaps = checks
    .filter(([, , isMissing]) => isMissing)
    .map(([kind, fieldName]) => ({ kind, stepIndex: getFieldStepIndex(fieldName) }));
  // The schema is too slow for 1,000 drafts at once, so it checks only those that lack nothing obvious.
  if (gaps.length > 0) return gaps;

  const [invalidName] = listInvalidFields(getFormErrors({ ...values, hasContactConsent: true }));
  return invalidName === undefined ? [] : [{ kind: 'invalidValue', stepIndex: getFieldStepIndex(invalidName) }];
}

const gapsByValues = new WeakMap<ListingFormValues, DraftGap[]>();

/** What keeps a draft from being submitted. Consent is no gap, because it is asked once for all drafts. */
export function listDraftGaps(values: ListingFormValues): DraftGap[] {
  const gaps = gapsByValues.get(values) ?? findGaps(values);
  gapsByValues.set(values, gaps);
  return gaps;
}

export function hasGap(values: ListingFormValues, kind: DraftGap['kind']): boolean {
  return listDraftGaps(values).some((gap) => gap.kind === kind);
}
