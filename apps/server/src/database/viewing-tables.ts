import type {
  Viewing,
  ViewingEvent,
  ViewingOutcome,
  ViewingSlot,
} from '@house-hunting/domain/viewings/viewing-schemas';
import type { Generated, Selectable } from 'kysely';

/** One row for each booking, from its start. A booking of release 1.0.0 gets one on first use. */
interface ViewingTable {
  bookingId: string;
  /** The app told the seeker that the contacts get the seeker's number. */
  isPhoneShared: Generated<boolean>;
  slot: ViewingSlot | null;
  status: Viewing['status'] | null;
  /** Who confirmed or proposed `slot`, as an index of the booking's contacts. */
  contactIndex: number | null;
  isAgreedByPhone: Generated<boolean>;
  changeCount: Generated<number>;
  /** The booking counts towards the lister's answer rate. */
  isRated: Generated<boolean>;
  answerDueAt: Date | null;
  answeredAt: Date | null;
  remindedAt: Date | null;
  outcomeAskedAt: Date | null;
  outcome: ViewingOutcome | null;
}

interface ViewingEventTable extends Pick<ViewingEvent, 'type' | 'slot'> {
  id: Generated<number>;
  bookingId: string;
  contactIndex: number | null;
  createdAt: Date;
}

interface ViewerFeedbackTable {
  listingId: string;
  seekerId: string;
  matchedPhotos: boolean | null;
  hadWater: boolean | null;
  wasFeeDemanded: boolean | null;
  answeredAt: Date;
}

export interface ViewingTables {
  viewings: ViewingTable;
  viewingEvents: ViewingEventTable;
  viewerFeedback: ViewerFeedbackTable;
}

export type ViewingRow = Selectable<ViewingTable>;
export type ViewingEventRow = Selectable<ViewingEventTable>;
