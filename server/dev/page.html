<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Qalada development controls</title>
  <style>
    body { font: 15px/1.4 system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem; background: #f4f6f8; color: #101820; }
    section { background: #fff; border-radius: 16px; padding: 0.25rem 1.25rem 1rem; margin-block: 1rem; }
    li { white-space: pre-line; margin-block: 0.75rem; }
    button, select, input { font: inherit; padding: 0.4rem 0.7rem; }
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

  <script type="module">
    const getJson = async (path) => (await fetch(path)).json();
    const sendJson = (method, path, body) =>
      fetch(path, { method, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) });

    function renderList(id, lines) {
      const list = document.getElementById(id);
      // Replacing an unchanged list would clear the selection of a code being copied.
      if (list.textContent === lines.join('')) return;
      list.replaceChildren(...lines.map((textContent) => Object.assign(document.createElement('li'), { textContent })));
    }

    async function refreshLists() {
      const emails = await getJson('/dev/emails');
      renderList('emails', emails.map((email) => `${email.recipient}\n${email.text.split('\n')[0]}`));
    }

    const faultSelect = document.getElementById('fault');
    faultSelect.value = (await getJson('/dev/fault')).mode;
    faultSelect.onchange = () => sendJson('PUT', '/dev/fault', { mode: faultSelect.value });
    await refreshLists();
    setInterval(refreshLists, 1000);
  </script>
</html>
