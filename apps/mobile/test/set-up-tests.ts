import '../src/i18n/set-up-i18n';
import { START_TIME } from './factories';

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
});

// React reports a crash that the error boundary caught, or an update outside `act`, only through the console.
afterEach(() => {
  // As text, because the diff of a React fiber takes minutes to print.
  expect(consoleSpies.flatMap((spy) => spy.mock.calls).map(String)).toEqual([]);
});
