<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Qalada development controls</title>
  <style>
    body {
      font: 15px/1.4 system-ui;
      max-width: 44rem;
      margin: 2rem auto;
      padding: 0 1rem;
      background: #f4f6f8;
      color: #101820;
    }
    section {
      background: #fff;
      border-radius: 16px;
      padding: 0.25rem 1.25rem 1rem;
      margin-block: 1rem;
    }
    li {
      white-space: pre-line;
      margin-block: 0.75rem;
    }
    button,
    select,
    input {
      font: inherit;
      padding: 0.4rem 0.7rem;
    }
  </style>
  <h1>Qalada development controls</h1>

  <section>
    <h2>API behaviour</h2>
    <select id="fault" aria-label="API behaviour">
      <option value="none">Normal</option>
      <option value="delay">Delay every response by 20 s</option>
      <option value="fail">Fail with 500</option>
      <option value="unauthorized">Answer 401 to signed-in requests</option>
    </select>
  </section>

  <section>
    <h2>Emails</h2>
    <p>Sign in as <b>editor@example.com</b> or <b>user@example.com</b>; the code appears here.</p>
    <ul id="emails"></ul>
  </section>

  <section>
    <h2>Quote feed</h2>
    <form id="step">
      <select name="symbol" aria-label="Symbol">
        <option>USDKZT</option>
        <option>EURKZT</option>
        <option>RUBKZT</option>
        <option>BRENT</option>
        <option>XAU</option>
      </select>
      <input
        name="value"
        aria-label="Value"
        type="number"
        min="0.0001"
        step="any"
        placeholder="470.00"
        required
      />
      <button>Set</button>
      <button name="factor" value="1.012">+1.2%</button>
      <button name="factor" value="0.988">−1.2%</button>
    </form>
    <p id="step-result" role="status"></p>
    <button id="official-rates">Publish National Bank rates</button>
  </section>

  <section>
    <h2>Pushes</h2>
    <p>Save an alert in the app, then step its quote past the threshold.</p>
    <ul id="pushes"></ul>
  </section>

  <script type="module">
    const getJson = async (path) => (await fetch(path)).json();
    const sendJson = (method, path, body) =>
      fetch(path, {
        method,
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      });

    function renderList(id, lines) {
      const list = document.getElementById(id);
      // Replacing an unchanged list would clear the selection of a code being copied.
      if (list.textContent === lines.join('')) return;
      list.replaceChildren(
        ...lines.map((textContent) => Object.assign(document.createElement('li'), { textContent })),
      );
    }

    async function refreshLists() {
      const emails = await getJson('/dev/emails');
      renderList(
        'emails',
        emails.map((email) => `${email.recipient}\n${email.text.split('\n')[0]}`),
      );
      const pushes = await getJson('/dev/pushes');
      renderList(
        'pushes',
        pushes.map((push) => `${push.title}\n${push.body}\n${push.to}`),
      );
    }

    const stepForm = document.getElementById('step');
    const { symbol: symbolSelect, value: valueInput } = stepForm.elements;
    const showStepResult = (text) => (document.getElementById('step-result').textContent = text);

    async function showLatestValue() {
      const { items = [] } = await getJson('/quotes');
      valueInput.value = items.find((quote) => quote.symbol === symbolSelect.value)?.value ?? '';
    }

    symbolSelect.onchange = showLatestValue;
    stepForm.onsubmit = async (event) => {
      event.preventDefault();
      valueInput.value = (valueInput.value * (event.submitter.value || 1)).toFixed(4);
      const step = { symbol: symbolSelect.value, value: valueInput.value };
      const response = await sendJson('POST', '/dev/quotes', step);
      showStepResult(
        response.ok ? `${step.symbol} is now ${step.value}.` : (await response.json()).message,
      );
      await refreshLists();
    };
    document.getElementById('official-rates').onclick = async () => {
      const response = await sendJson('POST', '/dev/official-rates');
      showStepResult(
        response.ok ? 'National Bank rates are published.' : (await response.json()).message,
      );
    };

    const faultSelect = document.getElementById('fault');
    faultSelect.value = (await getJson('/dev/fault')).mode;
    faultSelect.onchange = () => sendJson('PUT', '/dev/fault', { mode: faultSelect.value });
    await Promise.all([refreshLists(), showLatestValue()]);
    setInterval(refreshLists, 1000);
  </script>
</html>
