import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/chip';
import { Row, TextColumn } from '../../../ui/layout';
import { Text } from '../../../ui/text';

const MIN_QUESTION_WIDTH = 110;

interface YesNoQuestionProps {
  question: string;
  answer: boolean | undefined;
  onChange(answer: boolean | undefined): void;
}

/** Pressing the chosen answer again clears it. */
export function YesNoQuestion({ question, answer, onChange }: YesNoQuestionProps): ReactElement {
  const { t } = useTranslation();

  function renderChip(value: boolean, label: string): ReactElement {
    return (
      <Chip
        label={label}
        accessibilityLabel={`${question} ${label}`}
        isSelected={answer === value}
        onPress={() => onChange(answer === value ? undefined : value)}
      />
    );
  }

  return (
    <Row gap="sm" wrap>
      <TextColumn minWidth={MIN_QUESTION_WIDTH}>
        <Text weight="semibold">{question}</Text>
      </TextColumn>
      <Row gap="sm">
        {renderChip(true, t('common.yes'))}
        {renderChip(false, t('common.no'))}
      </Row>
    </Row>
  );
}
