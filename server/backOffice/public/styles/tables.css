table {
  border-collapse: collapse;
  width: 100%;
}

th,
td {
  padding: 10px 12px;
  text-align: left;
}

th,
.nowrap {
  white-space: nowrap;
}

thead th {
  color: var(--muted);
  font-size: 0.8125rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

tbody tr,
.rows > li + li {
  border-top: 1px solid var(--track);
}

tr.linked-row:hover {
  background: var(--page);
}

tr.linked-row td:first-child,
th.key-column {
  min-width: 180px;
}

.card:has(> table),
.wide-table {
  overflow-x: auto;
}

.wide-table {
  font-size: 0.9375rem;
  overflow-wrap: normal;
}

.rows {
  list-style: none;
  padding: 0;
}

.rows > li {
  align-items: center;
  display: flex;
  gap: 14px;
  padding: 10px 0;
}

.linked-row {
  position: relative;
}

.row-link {
  font-weight: 600;
  text-decoration: none;
}

.row-link:hover {
  text-decoration: underline;
}

/* Extends the link's target over its whole row. */
.row-link::after {
  content: '';
  inset: 0;
  position: absolute;
}

.day-number {
  border: 1px solid var(--field-line);
  border-radius: 50%;
  display: grid;
  flex: none;
  font-weight: 600;
  height: 2.25rem;
  place-items: center;
  width: 2.25rem;
}

.day-number.ready {
  background: var(--teal);
  border-color: var(--teal);
  color: var(--on-teal);
}

.facts {
  display: grid;
  gap: 10px 20px;
  grid-template-columns: fit-content(45%) 1fr;
}

.facts dt {
  font-weight: 600;
  overflow-wrap: normal;
}
