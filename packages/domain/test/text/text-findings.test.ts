import { expect, it } from 'vitest';
import { listAddedExcerpts } from '../../src/text/text-findings.ts';

it.for([
  ['number', 'Ask for 5123456', '5123456'],
  ['number', 'Ask for five one two three', 'five one two three'],
  ['number', 'Ask for ٥١٢٣', '٥١٢٣'],
  ['handle', 'Find @GraceHomes.', '@gracehomes'],
  ['handle', 'Find grace_homes', 'grace_homes'],
  ['handle', 'On Facebook as Grace', 'facebook as grace'],
  ['viewing_fee', 'A viewing fee applies', 'viewing fee'],
  ['viewing_fee', 'Viewing is Ksh 500', 'viewing is ksh 500'],
  ['viewing_fee', 'Pay the caretaker before viewing', 'pay the caretaker before viewing'],
  ['viewing_fee', 'Only 500/= to view', '500/= to view'],
  ['viewing_fee', 'Kuna ada ya kuona', 'ada ya kuona'],
])('finds a %s in %j', ([type, text, expectedExcerpt]) => {
  expect(listAddedExcerpts('', text, type)).toEqual([expectedExcerpt]);
});

it.for([
  ['number', 'One or two bedrooms'],
  ['handle', 'Going @ 15k or @Ksh 15,000'],
  ['viewing_fee', 'No viewing fee'],
  ['viewing_fee', 'Viewing fee: none'],
  ['viewing_fee', 'Viewing 0800-1700'],
  ['viewing_fee', 'Viewing at 10am'],
  ['viewing_fee', 'Never pay before viewing'],
])('finds no %s in %j', ([type, text]) => {
  expect(listAddedExcerpts('', text, type)).toEqual([]);
});

it('ignores a number that moved', () => {
  expect(listAddedExcerpts('2 baths, 3 beds', '3 beds and 2 baths', 'number')).toEqual([]);
});

it('finds a number that occurs once more', () => {
  expect(listAddedExcerpts('2 baths', '2 baths, 2 2', 'number')).toEqual(['2']);
});
