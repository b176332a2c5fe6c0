import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type { ViewingOutcome, ViewingOutcomeInput } from '@house-hunting/domain/viewings/viewing-schemas';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import PhoneOffIcon from 'lucide-react-native/icons/phone-off';
import ThumbsDownIcon from 'lucide-react-native/icons/thumbs-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiClient } from '../../../api/api-context';
import { useAction } from '../../../api/use-action';
import { ActionButton } from '../../../components/actions/action-button';
import { ActionStatus } from '../../../components/actions/action-status';
import { ChoiceTile } from '../../../ui/choice-tile';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Caption, CompactTextProvider } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { useCanReport } from '../use-can-report';
import { useUpdateBooking } from '../use-update-booking';
import { YesNoQuestion } from './yes-no-question';

type Answers = Omit<ViewingOutcomeInput, 'outcome'>;

const OUTCOME_CHOICES: { value: ViewingOutcome; icon: LucideIcon }[] = [
  { value: 'took_it', icon: PartyPopperIcon },
  { value: 'not_for_me', icon: ThumbsDownIcon },
  { value: 'could_not_view', icon: PhoneOffIcon },
];

/** After `could_not_view`, the seeker knows only whether a fee was demanded. */
function listQuestions(outcome: ViewingOutcome | undefined): (keyof Answers)[] {
  return outcome === 'could_not_view' ? ['wasFeeDemanded'] : ['matchedPhotos', 'hadWater', 'wasFeeDemanded'];
}

function getSubmitLabel(willRelease: boolean, willReport: boolean): string {
  if (willRelease) return t('bookings.outcome.sendAndRelease');
  return willReport ? t('bookings.outcome.sendAndReport') : t('bookings.outcome.send');
}

interface OutcomeSheetProps {
  booking: Booking;
  onSent(input: ViewingOutcomeInput): void;
  onClose(): void;
}

export function OutcomeSheet({ booking, onSent, onClose }: OutcomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const apiClient = useApiClient();
  const updateBooking = useUpdateBooking();
  const canReport = useCanReport(booking);
  const [outcome, setOutcome] = useState<ViewingOutcome>();
  const [answers, setAnswers] = useState<Answers>({});
  const questions = listQuestions(outcome);
  const willRelease = outcome === 'not_for_me' && booking.status === 'paid';

  const sendAction = useAction(async () => {
    if (!outcome) return;
    const input = { outcome, ...Object.fromEntries(questions.map((question) => [question, answers[question]])) };
    await updateBooking(apiClient.recordViewingOutcome(booking.id, input));
    onSent(input);
  });

  const footer = (
    <>
      <ActionStatus error={sendAction.error} />
      <ActionButton
        label={getSubmitLabel(willRelease, outcome === 'could_not_view' && canReport)}
        isDisabled={!outcome}
        action={sendAction}
      />
      {willRelease && <Caption align="center">{t('bookings.outcome.releaseWarning')}</Caption>}
    </>
  );

  return (
    <Sheet title={t('bookings.outcome.title')} onClose={onClose} footer={footer}>
      <Row role="radiogroup" gap="sm" align="stretch">
        <CompactTextProvider>
          {OUTCOME_CHOICES.map(({ value, icon }) => (
            <ChoiceTile
              key={value}
              icon={icon}
              title={t(`bookings.outcome.choices.${value}`)}
              isSelected={value === outcome}
              onPress={() => setOutcome(value)}
              style={styles.choice}
            />
          ))}
        </CompactTextProvider>
      </Row>
      <Column gap="sm">
        <Caption>{t('bookings.outcome.questionsHint')}</Caption>
        {questions.map((question) => (
          <YesNoQuestion
            key={question}
            question={t(`bookings.outcome.questions.${question}`)}
            answer={answers[question]}
            onChange={(answer) => setAnswers({ ...answers, [question]: answer })}
          />
        ))}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: SPACING.xs } });
