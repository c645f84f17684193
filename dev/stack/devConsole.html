<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>Glowworm dev console</title>
  <style>
    body {
      max-width: 40rem;
      margin: 0 auto;
      padding: 1rem;
      background: #0a0e19;
      color: #eeedf2;
      font:
        1rem/1.5 system-ui,
        sans-serif;
    }
    h1 {
      color: #ff8a5c;
      font:
        2rem Georgia,
        serif;
    }
    h2 {
      margin-top: 2rem;
      color: #a3a8ba;
      font-size: 0.8rem;
      letter-spacing: 0.1em;
      text-transform: uppercase;
    }
    button {
      min-height: 44px;
      margin: 0 0.25rem 0.5rem 0;
      padding: 0 1rem;
      border: 1px solid #6b7389;
      border-radius: 12px;
      background: #1c2336;
      color: inherit;
      font: inherit;
      cursor: pointer;
    }
    ul {
      padding: 0;
      list-style: none;
    }
    ul:empty::after {
      color: #a3a8ba;
      content: 'Nothing yet.';
    }
    li {
      margin-bottom: 0.5rem;
      padding: 1rem;
      border-radius: 16px;
      background: #141a29;
      overflow-wrap: anywhere;
      white-space: pre-wrap;
    }
  </style>
  <h1>Glowworm dev console</h1>
  <h2>Clock</h2>
  <p>
    <time id="now"></time>. The app follows when you return to its tab, reload it or open Roll Call.
  </p>
  <button value="beforeRollCall">Just before Roll Call</button>
  <button value="pastMidnight">Past midnight</button>
  <button value="realTime">Real time</button>
  <h2>Inbox</h2>
  <ul id="mail"></ul>
  <h2>Pushes sent</h2>
  <ul id="pushes"></ul>
  <script type="module">
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const clockRoute = `clock?${new URLSearchParams({ timezone: timeZone })}`;
    const fetchJson = async (route, init) => (await fetch(`/api/${route}`, init)).json();

    async function renderList(route, formatRow) {
      const rows = await fetchJson(route);
      const list = document.getElementById(route);
      // Re-rendering an unchanged list would clear a selection that is being copied.
      if (rows.length === list.children.length) return;
      const createItem = (row) =>
        Object.assign(document.createElement('li'), { textContent: formatRow(row) });
      list.replaceChildren(...rows.map(createItem));
    }

    async function renderPage() {
      await renderList('mail', ({ to, subject, text }) => `${to} · ${subject}\n\n${text}`);
      await renderList('pushes', ({ endpoint, body }) => `${endpoint}\n${body}`);
      const { now } = await fetchJson(clockRoute);
      document.getElementById('now').textContent = new Date(now).toLocaleString();
    }

    async function moveClock({ target }) {
      const times = await fetchJson(clockRoute);
      await fetchJson('clock', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ now: times[target.value] ?? null }),
      });
      await renderPage();
    }

    document
      .querySelectorAll('button')
      .forEach((button) => button.addEventListener('click', moveClock));
    renderPage();
    setInterval(renderPage, 1000);
  </script>
</html>
