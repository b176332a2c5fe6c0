import { createRequestQueue } from '../../src/api/request-queue';

const REQUEST_DURATION_MS = 1000;

function createBusyQueue() {
  const queue = createRequestQueue();
  queue.enqueueRequest('first', () => new Promise((resolve) => setTimeout(resolve, REQUEST_DURATION_MS)));
  return { queue, sendRequest: jest.fn().mockResolvedValue(undefined) };
}

it('sends a request after the last one with its key', async () => {
  const { queue, sendRequest } = createBusyQueue();

  queue.enqueueRequest('first', sendRequest);

  await jest.advanceTimersByTimeAsync(REQUEST_DURATION_MS - 1);
  expect(sendRequest).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(sendRequest).toHaveBeenCalled();
});

it('sends a request with another key at once', async () => {
  const { queue, sendRequest } = createBusyQueue();

  await queue.enqueueRequest('second', sendRequest);

  expect(sendRequest).toHaveBeenCalled();
});

it('drops unsent requests when it is closed', async () => {
  const { queue, sendRequest } = createBusyQueue();
  queue.enqueueRequest('first', sendRequest);

  queue.close();
  await jest.advanceTimersByTimeAsync(REQUEST_DURATION_MS);

  expect(sendRequest).not.toHaveBeenCalled();
});
