import type { AdvertContact } from '@house-hunting/domain/adverts/extract-contacts';
import type { ParsedAdvert } from '@house-hunting/domain/listings/parse-advert';
import type { Contact } from '@house-hunting/domain/listings/unlocked-listing-schemas';
import type { ListingFormValues } from '../../api/storage/listing-drafts';
import { formatAmountInput } from '../../components/forms/format-amount-input';
import { EMPTY_FORM_VALUES, toFormContact } from '../../components/listing/listing-form-values';

/** `knownContacts` supply the name and role that the advert omits for one of their numbers. */
export function toAdvertFormValues(advert: ParsedAdvert, knownContacts: Contact[]): ListingFormValues {
  function completeContact({ phone, name, role }: AdvertContact): Contact {
    const knownContact = knownContacts.find((contact) => contact.phone === phone);
    const defaultRole = advert.agentFeeKes ? 'agent' : 'caretaker';
    return toFormContact({
      phone,
      name: name ?? knownContact?.name ?? '',
      role: role ?? knownContact?.role ?? defaultRole,
    });
  }

  return {
    ...EMPTY_FORM_VALUES,
    type: advert.type ?? null,
    bedrooms: advert.bedrooms ?? null,
    rentKes: formatAmountInput(advert.rentKes),
    monthlyChargesKes: formatAmountInput(advert.monthlyChargesKes),
    depositKes: formatAmountInput(advert.depositKes),
    agentFeeKes: formatAmountInput(advert.agentFeeKes),
    amenities: advert.amenities ?? [],
    description: advert.description ?? '',
    vacantUnitCount: advert.vacantUnitCount ?? EMPTY_FORM_VALUES.vacantUnitCount,
    waterDaysPerWeek: advert.waterDaysPerWeek ?? null,
    floor: advert.floor ?? null,
    hasLift: advert.hasLift ?? null,
    toilet: advert.toilet ?? null,
    furnishing: advert.furnishing ?? null,
    stageWalkMinutes: advert.stageWalkMinutes ?? null,
    areaName: advert.areaName ?? '',
    county: advert.county ?? '',
    contacts: advert.contacts?.map(completeContact) ?? EMPTY_FORM_VALUES.contacts,
  };
}
