import type { ReviewFlag } from '@house-hunting/domain/reviews/review-schemas';
import TextSearchIcon from 'lucide-react-native/icons/text-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui/notice';

type TextFlag = Extract<ReviewFlag, { kind: 'suspicious_text' }>;

export function TextFlagNotice({ flag }: { flag: TextFlag }): ReactElement {
  const { t } = useTranslation();
  const { finding } = flag;
  const field = t([`review.textFlags.fields.${flag.field}`, 'review.textFlags.fields.other']);
  const quotedExcerpts = flag.excerpts.map((excerpt) => `“${excerpt}”`).join(', ');
  return (
    <Notice
      tone={finding === 'viewing_fee' ? 'error' : 'warning'}
      icon={TextSearchIcon}
      title={t([`review.textFlags.${finding}.title`, 'review.textFlags.other.title'], { field })}
      message={t([`review.textFlags.${finding}.message`, 'review.textFlags.other.message'], {
        excerpts: quotedExcerpts,
      })}
    />
  );
}
