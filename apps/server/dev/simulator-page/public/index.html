<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>House Hunting simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/page.css" />
    <script type="module" src="/page.js"></script>
  </head>
  <body>
    <header>
      <h1>House Hunting <span>simulator</span></h1>
      <p class="caption">No message leaves this computer, and no money moves.</p>
      <p id="connection-error" class="error" role="alert" hidden>
        The server is not responding. Start it with <code>npm run dev</code>.
      </p>
      <p id="action-error" class="error" role="alert" hidden></p>
    </header>

    <main>
      <section>
        <h2>Text messages</h2>
        <p class="caption">Newest first.</p>
        <ul id="messages" data-empty-text="No messages yet. Sign in to the app to get a code."></ul>
      </section>

      <div>
        <section>
          <h2>M-Pesa prompts</h2>
          <p class="caption">To answer one yourself, choose “No answer” below before you pay.</p>
          <ul id="prompts" data-empty-text="No prompt is waiting." aria-live="polite"></ul>
        </section>

        <section>
          <h2 id="outcomes-heading">Next payment</h2>
          <p class="caption">Applies to one prompt, then returns to “Pays after 4 s”.</p>
          <div id="outcomes" role="radiogroup" aria-labelledby="outcomes-heading"></div>
        </section>

        <section>
          <h2>Pay by Paybill</h2>
          <p class="caption">
            Without a confirmation, the server finds the payment at its next pull, within 2 minutes.
          </p>
          <form id="paybill-form">
            <label>Account number <input name="accountNumber" maxlength="20" autocomplete="off" required /></label>
            <label
              >Amount (KES) <input name="amountKes" type="number" min="1" max="250000" value="200" required
            /></label>
            <button class="primary" value="confirmed">Send</button>
            <button>Send, confirmation lost</button>
          </form>
          <ul id="debits" data-empty-text="No payment yet." aria-live="polite"></ul>
        </section>

        <section>
          <h2>Daraja faults</h2>
          <p class="caption">Each fault applies to one request.</p>
          <form id="fault-form">
            <label
              >Request
              <select name="endpoint">
                <option value="push">STK push</option>
                <option value="query">STK query</option>
                <option value="pull">Pull Transactions</option>
                <option value="token">OAuth token</option>
              </select></label
            >
            <label
              >Fault
              <select id="fault-names" name="faultName"></select
            ></label>
            <button class="primary">Queue</button>
            <button id="clear-faults" type="button">Clear</button>
          </form>
          <ul id="queued-faults" data-empty-text="No fault is queued."></ul>
        </section>
      </div>
    </main>

    <template id="message-template">
      <li>
        <p class="caption">To <b data-field="phone"></b></p>
        <p data-field="text"></p>
      </li>
    </template>

    <template id="prompt-template">
      <li>
        <p><b data-field="amount"></b> from <span data-field="phone"></span></p>
        <p class="caption">Booking <span data-field="bookingId"></span></p>
        <form>
          <button class="primary" value="0">Pay</button>
          <button value="1032">Cancel</button>
          <button value="2001">Wrong PIN</button>
          <button value="1">Insufficient balance</button>
        </form>
      </li>
    </template>

    <template id="debit-template">
      <li>
        <b data-field="amount"></b> to account <span data-field="accountNumber"></span>, receipt
        <span data-field="receiptCode"></span>
      </li>
    </template>

    <template id="outcome-template">
      <label><input type="radio" name="outcome" /><span data-field="label"></span></label>
    </template>

    <template id="fault-template">
      <li><b data-field="label"></b> on a <span data-field="endpoint"></span> request</li>
    </template>
  </body>
</html>
