import type { Booking } from '@house-hunting/domain/bookings/booking-schemas';
import type {
  AnswerViewingInput,
  SetViewingInput,
  ViewingOutcomeInput,
  ViewingState,
} from '@house-hunting/domain/viewings/viewing-schemas';
import type { HttpClient } from '../http-client';

export interface ViewingEndpoints {
  setViewing(bookingId: string, input: SetViewingInput): Promise<Booking>;
  recordViewingOutcome(bookingId: string, input: ViewingOutcomeInput): Promise<Booking>;
  /** For the lister. */
  answerViewing(bookingId: string, input: AnswerViewingInput): Promise<ViewingState>;
}

export function createViewingEndpoints({ sendRequest }: HttpClient): ViewingEndpoints {
  return {
    setViewing: (id, data) => sendRequest('PUT', `/bookings/${id}/viewing`, { data }),
    recordViewingOutcome: (id, data) => sendRequest('PUT', `/bookings/${id}/viewing/outcome`, { data }),
    answerViewing: (id, data) => sendRequest('POST', `/bookings/${id}/viewing/answer`, { data }),
  };
}
