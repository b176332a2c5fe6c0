import { describe, expect, it } from 'vitest';
import { listingInputSchema } from '../../src/listings/listing-input-schema.ts';
import { parseAdvert } from '../../src/listings/parse-advert.ts';

describe('contacts', () => {
  it.each([
    ['Call/WhatsApp Mary (caretaker) 0712 345 678', { name: 'Mary', role: 'caretaker' }],
    ['Caretaker:\n0712-345-678', { role: 'caretaker' }],
    ['Wasiliana na wakala Hassan +254 712 345 678', { name: 'Hassan', role: 'agent' }],
    ['Piga simu mwenye nyumba 0712345678', { role: 'landlord' }],
    ['John (agent) 0712345678', { name: 'John', role: 'agent' }],
    ['0712345678 (owner)', { role: 'landlord' }],
    ['Nicheki 0712345678 Kevo', { name: 'Kevo' }],
    ['CALL NOW 0️⃣7️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣', {}],
    ['Bedsitter, Ruaka 0712345678', {}],
    ['No agent fee 0712345678', {}],
    ['https://wa.me/254712345678', {}],
    ['Call 0712345678. WhatsApp 0712345678', {}],
  ])('reads one contact from "%s"', (text, expectedFields) => {
    expect(parseAdvert(text).contacts).toEqual([{ phone: '+254712345678', ...expectedFields }]);
  });

  it.each([
    'Caretaker 0712345678 or landlord on 0722000111',
    '0712345678 (caretaker), 0722000111 (landlord)',
    '0712345678 - caretaker\n0722000111 - landlord',
  ])('gives each number of "%s" its role', (text) => {
    expect(parseAdvert(text).contacts.map(({ role }) => role)).toEqual(['caretaker', 'landlord']);
  });

  it('keeps as many contacts as a listing can have', () => {
    expect(parseAdvert('0712000001 / 0712000002 / 0712000003 / 0712000004').contacts).toHaveLength(3);
  });
});

describe('description', () => {
  it.each([
    'Bedsitter 7k. For viewing call Mary on 0712345678 or 0722000111.',
    'Bedsitter 7k.\n☎️ 0712345678',
    'Bedsitter 7k. Mary 0712345678, John (agent) 0722333444',
    'Bedsitter 7k. Office 020 2345678',
    'Bedsitter 7k. Call zero seven one two three four five six seven eight',
    'Bedsitter 7k. More photos at www.homes.co.ke',
    'Bedsitter 7k. Email info@homes.com',
    'Bedsitter 7k. Follow @kitehomes',
    'Bedsitter 7k. Paybill 247247 acc 123456',
    'Bedsitter 7k. Pin: -1.218765, 36.886543',
    '[10/01, 09:41] Grace: *Bedsitter* 7k.',
  ])('keeps only the public part of "%s"', (text) => {
    expect(parseAdvert(text).description).toBe('Bedsitter 7k.');
  });

  it('keeps the words before a link in the same clause', () => {
    expect(parseAdvert('2br @Ruaka 28k see https://jiji.co.ke/abc').description).toBe('2br @Ruaka 28k');
  });

  it('ends a long description at the last sentence that fits', () => {
    const advert = parseAdvert('The rooms are large. '.repeat(60));

    expect(advert).toMatchObject({
      description: 'The rooms are large. '.repeat(47).trim(),
      isDescriptionShortened: true,
    });
  });

  it('reads a field that is past the end of the description', () => {
    expect(parseAdvert(`${'The rooms are large. '.repeat(60)}Rent 9k`).rentKes).toBe(9000);
  });

  it.each([`a${'🏠'.repeat(700)}`, 'Bedsitter\0 7k', 'Bedsitter \ud83c 7k'])('is valid for unusual text %#', (text) => {
    expect(listingInputSchema.shape.description.safeParse(parseAdvert(text).description).success).toBe(true);
  });
});
