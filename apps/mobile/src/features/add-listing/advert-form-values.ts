import type { AdvertContact } from '@house-hunting/domain/adverts/extract-contacts';
import type { ParsedAdvert } from '@house-hunting/domain/listings/parse-advert';
import type { FormContact, ListingFormValues } from '../../api/storage/listing-drafts';
import { formatAmountInput } from '../../components/forms/format-amount-input';
import { EMPTY_FORM_VALUES, toFormContact } from '../../components/listing/listing-form-values';

/** `knownContacts` supply the name and role that the advert omits for one of their numbers. */
export function toAdvertFormValues(advert: ParsedAdvert, knownContacts: FormContact[]): ListingFormValues {
  function completeContact({ phone, name, role }: AdvertContact): FormContact {
    const knownContact = knownContacts.find((contact) => contact.phone === phone);
    return toFormContact({
      phone,
      name: name ?? knownContact?.name ?? '',
      role: role ?? knownContact?.role ?? null,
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
