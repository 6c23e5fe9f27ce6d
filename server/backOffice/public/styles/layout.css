* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font: 1.0625rem/1.45 var(--sans);
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-family: var(--serif);
  line-height: 1.25;
}

h1 {
  font-size: 2rem;
}

h2 {
  font-size: 1.25rem;
}

a {
  color: var(--teal);
}

:focus-visible {
  outline: 3px solid var(--teal);
  outline-offset: 2px;
}

main {
  display: flex;
  flex-direction: column;
  gap: 20px;
  margin: 0 auto;
  max-width: 1200px;
  padding: 28px 24px 64px;
}

main.signed-out {
  max-width: 480px;
  padding-top: 8vh;
}

.top-bar {
  align-items: center;
  background: var(--bar);
  display: flex;
  flex-wrap: wrap;
  gap: 4px 20px;
  padding: 10px max(24px, 50% - 576px);
}

.top-bar nav {
  display: flex;
  flex: 1 1 auto;
  flex-wrap: wrap;
}

.top-bar nav a {
  border-radius: 22px;
  color: var(--text);
  font-weight: 600;
  line-height: 44px;
  padding: 0 14px;
  text-decoration: none;
}

.top-bar nav a:hover {
  background: var(--page);
}

.top-bar nav a[aria-current] {
  background: var(--card);
  color: var(--teal);
}

.brand {
  align-items: center;
  color: var(--text);
  display: flex;
  font: 600 1.375rem var(--serif);
  gap: 8px;
  min-height: 44px;
  text-decoration: none;
}

.signed-out .brand {
  flex-direction: column;
  font-size: 2.25rem;
}

.skip-link:not(:focus) {
  left: -100vw;
  position: absolute;
}

.back-link {
  align-self: start;
  font-weight: 600;
  margin: -10px 0 -20px;
  padding: 10px 0;
  position: relative;
  text-decoration: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 18px;
}

.stack.tight {
  gap: 8px;
}

.heading-row {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px 24px;
  justify-content: space-between;
}

.grow {
  flex: 1;
  min-width: 0;
}

.narrow {
  max-width: 720px;
}

.columns {
  align-items: start;
  display: grid;
  gap: 20px;
  grid-template-columns: minmax(0, 1fr);
}

@media (min-width: 760px) {
  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .columns.with-sidebar {
    grid-template-columns: minmax(0, 1fr) min(40%, 402px);
  }

  .sticky {
    position: sticky;
    top: 16px;
  }
}
