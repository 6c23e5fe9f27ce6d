.field {
  border: 0;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  padding: 0;
}

.field > label,
legend {
  font-weight: 600;
  padding: 0;
}

legend {
  margin-bottom: 6px;
}

.field > .hint {
  margin-top: -6px;
}

.field > .hint:empty,
[data-live-region]:not(:has(*)) {
  display: none;
}

.field > :is(input, select, textarea) {
  background: var(--card);
  border: 1px solid var(--field-line);
  border-radius: var(--radius);
  color: inherit;
  font: inherit;
  min-height: 46px;
  padding: 9px 12px;
  scroll-margin-top: 120px;
  width: 100%;
}

textarea {
  resize: vertical;
}

.field > [aria-invalid='true'] {
  border-color: var(--error);
  box-shadow: 0 0 0 1px var(--error);
}

.field > input[type='file'] {
  background: var(--page);
  border-style: dashed;
  cursor: pointer;
  padding: 32px 20px;
}

::file-selector-button {
  background: var(--card);
  border: 1px solid var(--teal);
  border-radius: var(--radius);
  color: var(--teal);
  font: inherit;
  font-weight: 600;
  margin-right: 14px;
  padding: 10px 16px;
}

.field-error {
  color: var(--error);
  font-weight: 600;
}

.field-pair {
  display: grid;
  gap: 18px;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
}

.choice {
  align-items: center;
  border: 1px solid var(--field-line);
  border-radius: 22px;
  cursor: pointer;
  display: flex;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px 0 12px;
}

.choice input {
  accent-color: var(--teal);
  height: 18px;
  width: 18px;
}

.choice:has(:checked) {
  background: var(--teal-fill);
  border-color: var(--teal);
}

.toolbar {
  background: var(--page);
  border-radius: var(--radius);
  font-size: 0.9375rem;
}

.filters {
  align-items: end;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.filters .field {
  flex: 1 1 120px;
}

.filters .field:first-child {
  flex: 3 1 220px;
}

@media (max-width: 1000px) {
  .filters .field:first-child {
    flex-basis: 100%;
  }
}
