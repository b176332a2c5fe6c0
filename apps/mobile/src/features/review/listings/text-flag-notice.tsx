import type { ReviewFlag } from '@house-hunting/domain/reviews/review-schemas';
import TextSearchIcon from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { createEnumLookup } from '../../../components/create-enum-lookup';
import { Notice } from '../../../ui/notice';

type TextFlag = Extract<ReviewFlag, { kind: 'suspicious_text' }>;

const getFieldLabel = createEnumLookup<TextFlag['field'], string>(
  {
    title: 'the title',
    description: 'the description',
    depositNote: 'the deposit note',
    areaName: 'the area',
    arrivalNote: 'How to find it',
  },
  'the text',
);

const getFindingText = createEnumLookup<TextFlag['finding'], { subject: string; advice: string }>(
  {
    number: { subject: 'New digits', advice: 'Check for part of a phone number, till number or pin.' },
    handle: { subject: 'Possible social handle', advice: 'A seeker who uses it has no reservation or refund.' },
    viewing_fee: { subject: 'Possible viewing fee', advice: 'Asking for money to view a home is a common scam.' },
  },
  { subject: 'Something to check', advice: 'Read it closely.' },
);

export function TextFlagNotice({ flag }: { flag: TextFlag }): ReactElement {
  const { subject, advice } = getFindingText(flag.finding);
  const quotedExcerpts = flag.excerpts.map((excerpt) => `“${excerpt}”`).join(', ');
  return (
    <Notice
      tone={flag.finding === 'viewing_fee' ? 'error' : 'warning'}
      icon={TextSearchIcon}
      title={`${subject} in ${getFieldLabel(flag.field)}`}
      message={`${quotedExcerpts}. ${advice}`}
    />
  );
}
