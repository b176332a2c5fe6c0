import { preventLineBreaks } from '../../src/ui/prevent-line-breaks';

it.each([
  ['Until Mon 11 Jan, 9:41 am.', 'Until Mon\u00a011\u00a0Jan, 9:41\u00a0am.'],
  ['Hadi Jumatatu 5 Julai', 'Hadi Jumatatu\u00a05\u00a0Julai'],
  ['Alerts stop on 8 Feb.', 'Alerts stop on 8\u00a0Feb.'],
  ['Today, 12 to 4 pm', 'Today, 12 to 4\u00a0pm'],
  ['The fee went back to your M-Pesa account.', 'The fee went back to your M-\u2060Pesa account.'],
])('joins the parts that must not wrap in "%s"', (text, expectedText) => {
  expect(preventLineBreaks(text)).toBe(expectedText);
});

it.each(['Enter a Safaricom M-Pesa number', '3 amenities', 'Floor 4, 2 units'])('leaves "%s" unchanged', (text) => {
  expect(preventLineBreaks(text)).toBe(text);
});
