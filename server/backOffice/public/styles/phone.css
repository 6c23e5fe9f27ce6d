.phones {
  display: grid;
  gap: 32px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr));
  margin-inline: auto;
  max-width: 836px;
  width: 100%;
}

.phone {
  background: var(--page);
  border: 6px solid var(--muted);
  border-radius: 32px;
  height: min(844px, 100vh - 72px);
  max-width: 402px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.phone-bar {
  background: var(--bar);
  font: 600 1.3125rem var(--serif);
  padding: 24px 16px 14px;
  position: sticky;
  top: 0;
  z-index: 1;
}

.phone-content.stack {
  gap: 12px;
  padding: 16px 16px 32px;
}

.phone .card {
  padding: 14px;
}

.phone .scripture {
  font-size: 1.125rem;
}

.phone-title {
  font: 600 1.625rem/1.25 var(--serif);
}

.phone-answer {
  border: 1px solid var(--line);
  border-radius: var(--radius);
  color: var(--muted);
  min-height: 72px;
  padding: 10px 12px;
}

.markdown > * + *,
.markdown blockquote > * + * {
  margin-top: 12px;
}

.markdown :is(h1, h2, h3, h4, h5, h6) {
  font-size: inherit;
}

.markdown :is(ul, ol) {
  padding-left: 24px;
}

.markdown blockquote {
  border-left: 3px solid var(--line);
  font-style: italic;
  padding-left: 12px;
}
