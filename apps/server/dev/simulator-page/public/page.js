const POLL_INTERVAL_MS = 1000;

/** Sets `textContent` only, so that no value is parsed as HTML. */
function fillTemplate(templateId, values) {
  const element = document.getElementById(templateId).content.firstElementChild.cloneNode(true);
  for (const field of element.querySelectorAll('[data-field]')) field.textContent = values[field.dataset.field];
  return element;
}

/** Leaves an unchanged list alone, so that polling keeps the focus and the text selection. */
function renderList(containerId, items, createItem) {
  const container = document.getElementById(containerId);
  const itemsJson = JSON.stringify(items);
  if (container.dataset.itemsJson === itemsJson) return;
  container.dataset.itemsJson = itemsJson;
  container.replaceChildren(...items.map(createItem));
}

/** `lostResponse` becomes `Lost response`. */
function formatFaultName(faultName) {
  return faultName[0].toUpperCase() + faultName.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
}

function createLink(url) {
  return Object.assign(document.createElement('a'), {
    href: url,
    textContent: url,
    target: '_blank',
    rel: 'noreferrer',
  });
}

function createMessageItem(message) {
  const item = fillTemplate('message-template', message);
  // The capturing group puts each URL at an odd index.
  const parts = message.text.split(/(https?:\/\/\S+)/).map((part, index) => (index % 2 ? createLink(part) : part));
  item.querySelector('[data-field=text]').replaceChildren(...parts);
  return item;
}

function createPromptItem(prompt) {
  const item = fillTemplate('prompt-template', prompt);
  item.addEventListener('submit', (event) => {
    event.preventDefault();
    sendAction('/answer-prompt', { bookingId: prompt.bookingId, resultCode: Number(event.submitter.value) });
  });
  return item;
}

function createOutcomeItem(outcome) {
  const item = fillTemplate('outcome-template', outcome);
  item.querySelector('input').id = outcome.name;
  item.addEventListener('change', () => sendAction('/select-outcome', { outcomeName: outcome.name }));
  return item;
}

function renderState(state) {
  renderList('messages', state.messages, createMessageItem);
  renderList('prompts', state.pendingPrompts, createPromptItem);
  renderList('debits', state.debits, (debit) => fillTemplate('debit-template', debit));
  renderList('outcomes', state.outcomes, createOutcomeItem);
  document.getElementById(state.nextOutcomeName).checked = true;
  renderList('fault-names', state.faultNames, (faultName) => new Option(formatFaultName(faultName), faultName));
  renderList('queued-faults', state.queuedFaults, ({ endpoint, faultName }) =>
    fillTemplate('fault-template', { endpoint, label: formatFaultName(faultName) }),
  );
}

async function fetchState(path, options) {
  const response = await fetch(path, options);
  if (!response.ok) throw new Error(`status=${response.status}`);
  return response.json();
}

async function sendAction(path, body) {
  const errorBanner = document.getElementById('action-error');
  try {
    const options = { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
    renderState(await fetchState(path, options));
    errorBanner.hidden = true;
  } catch (error) {
    errorBanner.textContent = `POST ${path} failed: ${error.message}`;
    errorBanner.hidden = false;
  }
}

async function pollState() {
  const errorBanner = document.getElementById('connection-error');
  try {
    renderState(await fetchState('/state'));
    errorBanner.hidden = true;
  } catch {
    errorBanner.hidden = false;
  }
  setTimeout(pollState, POLL_INTERVAL_MS);
}

document.getElementById('paybill-form').addEventListener('submit', (event) => {
  event.preventDefault();
  const { accountNumber, amountKes } = event.target.elements;
  sendAction('/pay-by-paybill', {
    accountNumber: accountNumber.value,
    amountKes: amountKes.valueAsNumber,
    isConfirmed: event.submitter.value === 'confirmed',
  });
});
document.getElementById('fault-form').addEventListener('submit', (event) => {
  event.preventDefault();
  sendAction('/queue-fault', Object.fromEntries(new FormData(event.target)));
});
document.getElementById('clear-faults').addEventListener('click', () => sendAction('/clear-faults', {}));
pollState();
