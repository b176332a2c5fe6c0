import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton } from './user-actions';

export const SEARCH_FIELD_LABEL = 'Area, size or budget';
const TRANSITION_MS = 500;

export async function typeSearch(text: string) {
  await pressButton(/^Search area or town/);
  await enterText(SEARCH_FIELD_LABEL, text);
}

export async function submitSearch(text: string) {
  await typeSearch(text);
  await fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'submitEditing');
  await advanceTime(TRANSITION_MS);
}
