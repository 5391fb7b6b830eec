:root {
  color-scheme: light dark;
  --background: #f4f6f8;
  --surface: #ffffff;
  --border: #e2e7ec;
  --text: #101820;
  --text-secondary: #5b6675;
  --primary: #076b7d;
  --on-primary: #ffffff;
  --primary-container: #e2f3f6;
  --header: #076b7d;
  --accent: #ffb938;
  --error: #c02630;
  --error-container: #fdebec;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f151a;
    --surface: #1a2229;
    --border: #2b3640;
    --text: #f2f5f7;
    --text-secondary: #9aa7b4;
    --primary: #5ccbdd;
    --on-primary: #06222a;
    --primary-container: #12363e;
    --header: #0b4450;
    --error: #ff8a8f;
    --error-container: #3c1b1e;
  }
}

* { box-sizing: border-box; }

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1.0625rem/1.53 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

a { color: var(--primary); }
h1 { margin: 8px 0 16px; font-size: 1.625rem; line-height: 1.23; }
h2, h3 { margin: 24px 0 8px; font-size: 1.1875rem; line-height: 1.32; }
img { max-width: 100%; }
pre, table { display: block; overflow-x: auto; }
ul, ol { padding-left: 24px; }
blockquote { margin: 16px 0; padding-left: 16px; border-left: 3px solid var(--accent); color: var(--text-secondary); }

header { border-radius: 0 0 20px 20px; background: var(--header); color: #ffffff; }
header div, main, footer { max-width: 680px; margin: 0 auto; padding: 16px; }
header div { display: flex; align-items: center; justify-content: space-between; padding-block: 12px; }
header strong { font-size: 1.625rem; }
header a, footer a { padding: 12px 0; color: inherit; font-size: 0.9375rem; }
footer { display: flex; flex-wrap: wrap; gap: 0 20px; padding-top: 0; color: var(--text-secondary); }

article { overflow: hidden; border-radius: 16px; background: var(--surface); }
.content { padding: 20px; }
.cover { display: block; width: 100%; aspect-ratio: 16 / 9; object-fit: cover; }
.meta, dt { margin: 0; color: var(--text-secondary); font-size: 0.8125rem; }
dd { margin: 0 0 12px; }

.badge {
  display: inline-block;
  margin-right: 4px;
  padding: 3px 8px;
  border-radius: 8px;
  background: var(--primary-container);
  color: var(--primary);
  font-weight: 600;
}
.badge.negative { background: var(--error-container); color: var(--error); }

.button {
  display: block;
  width: 100%;
  margin: 16px 0;
  padding: 14px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active { opacity: 0.8; }
.button.negative { background: var(--error); }

label { display: block; margin-bottom: 4px; font-size: 0.9375rem; font-weight: 600; }
input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--text-secondary);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
input[aria-invalid] { border-color: var(--error); }
.error { margin: 8px 0 0; color: var(--error); font-size: 0.9375rem; }
