:root {
  color-scheme: light dark;
  --bar: #bcd4cf;
  --page: #e2eeea;
  --card: #fafcfb;
  --text: #1f3035;
  --muted: #47585f;
  --teal: #0a5f59;
  --error: #a3262a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --bar: #172526;
    --page: #0f1a1b;
    --card: #1c2b2c;
    --text: #e4eeec;
    --muted: #a3b7b4;
    --teal: #6fd0c4;
    --error: #ffb3ad;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.5 'Source Sans 3',
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  padding: 0.5rem 1rem;
  background: var(--bar);
}

nav {
  display: flex;
  gap: 1rem;
}

nav a {
  padding: 0.625rem 0;
  color: var(--text);
}

main,
footer {
  max-width: 40rem;
  margin: 0 auto;
  padding: 0 1rem 1.5rem;
}

footer {
  color: var(--muted);
  overflow-wrap: anywhere;
}

.brand,
h1,
h2 {
  font-family: Literata, Georgia, serif;
  font-weight: 600;
  line-height: 1.25;
}

.brand,
h2 {
  margin: 0;
  font-size: 1.25rem;
}

.card {
  margin: 1rem 0;
  padding: 1rem;
  border-radius: 10px;
  background: var(--card);
  box-shadow: 0 2px 6px #0a5f5922;
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

label {
  display: block;
  margin: 1rem 0 0.25rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 3rem;
  padding: 0 0.75rem;
  border-radius: 10px;
  font: inherit;
}

input {
  border: 1px solid var(--muted);
  background: transparent;
  color: inherit;
}

button {
  margin-top: 1.5rem;
  border: 0;
  background: #a3262a;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--teal);
  outline-offset: 2px;
}

.error {
  margin: 0.25rem 0 0;
  color: var(--error);
}
