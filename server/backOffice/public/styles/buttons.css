.button {
  align-items: center;
  background: var(--teal);
  border: 1px solid transparent;
  border-radius: var(--radius);
  color: var(--on-teal);
  cursor: pointer;
  display: inline-flex;
  font: inherit;
  font-weight: 600;
  justify-content: center;
  min-height: 46px;
  min-width: 44px;
  overflow-wrap: normal;
  padding: 6px 20px;
  text-decoration: none;
}

.button:hover {
  filter: brightness(1.12);
}

.button:active,
[aria-busy='true'] .button {
  opacity: 0.7;
}

.button.secondary {
  background: var(--card);
  border-color: var(--teal);
  color: var(--teal);
}

.button.quiet {
  background: none;
  color: var(--teal);
  padding-inline: 12px;
}

.button.secondary:hover,
.button.quiet:hover {
  background: var(--teal-fill);
  filter: none;
}

.button.arrow {
  font-size: 1.625rem;
  line-height: 1;
}

.button.destructive {
  color: var(--error);
}

.button.destructive:hover {
  background: var(--error-fill);
}

.button.danger {
  background: var(--urgent);
  color: var(--on-urgent);
}

.button:disabled {
  opacity: 0.3;
  pointer-events: none;
}

.actions {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.actions.compact {
  gap: 0;
}

.actions.pagination {
  gap: 20px;
  justify-content: center;
}

.chip {
  border: 1px solid var(--line);
  border-radius: 22px;
  color: var(--teal);
  font-size: 0.9375rem;
  font-weight: 600;
  padding: 10px 14px;
  text-decoration: none;
}

dialog.card {
  border: 0;
  color: inherit;
  margin: auto;
  width: 440px;
}

dialog .actions {
  justify-content: end;
}

dialog::backdrop {
  background: rgb(15 26 27 / 50%);
}
