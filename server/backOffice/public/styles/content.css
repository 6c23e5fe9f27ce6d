.card {
  background: var(--card);
  border-radius: var(--radius);
  box-shadow: var(--shadow);
  padding: 24px;
}

.inset,
.empty {
  background: var(--page);
  border-radius: var(--radius);
  padding: 12px 16px;
}

.empty {
  color: var(--muted);
  padding: 28px 20px;
  text-align: center;
}

.muted,
.hint {
  color: var(--muted);
}

.hint {
  font-size: 0.9375rem;
  font-weight: 400;
}

.overline {
  color: var(--muted);
  font: 600 0.8125rem/1.8 var(--sans);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.typed-text {
  white-space: pre-wrap;
}

.scripture {
  font-family: var(--serif);
  line-height: 1.6;
}

.inset .scripture {
  font-size: 0.9375rem;
}

.scripture sup {
  color: var(--muted);
  font: 0.8125rem/0 var(--sans);
}

.badge {
  background: var(--track);
  border-radius: 14px;
  display: inline-block;
  font: 600 0.875rem/1.75 var(--sans);
  padding: 0 10px;
  vertical-align: middle;
  white-space: nowrap;
}

.message {
  border-left: 4px solid;
  border-radius: var(--radius);
  padding: 12px 16px;
}

.message a {
  color: inherit;
}

.success,
ins {
  background: var(--teal-fill);
  color: var(--teal);
  text-decoration: none;
}

.failure,
del {
  background: var(--error-fill);
  color: var(--error);
}

.caution,
.badge.god {
  background: var(--god-fill);
  color: var(--god);
}

.badge.self {
  background: var(--self-fill);
  color: var(--self);
}

.badge.others {
  background: var(--others-fill);
  color: var(--others);
}

.tiles {
  display: grid;
  gap: 20px;
  grid-template-columns: repeat(auto-fit, minmax(210px, 1fr));
  list-style: none;
  padding: 0;
}

.tiles.small {
  gap: 12px;
  grid-template-columns: repeat(auto-fit, minmax(170px, 1fr));
}

.tiles.small .card {
  padding: 14px;
}

.tile {
  border-top: 5px solid var(--strand);
}

.tile h2,
.figure {
  font: 600 clamp(1.25rem, 2.6vw, 1.625rem)/1.4 var(--serif);
}

.figure {
  margin-right: 6px;
}

.tile h2 a {
  color: inherit;
  text-decoration: none;
}

.tile .button {
  margin-top: 16px;
}

.strand-god {
  --strand: var(--strand-god);
}

.strand-self {
  --strand: var(--strand-self);
}

.strand-others {
  --strand: var(--strand-others);
}

progress {
  appearance: none;
  background: var(--track);
  border: 0;
  border-radius: 4px;
  height: 8px;
  overflow: hidden;
  width: 100%;
}

progress.balance {
  background: var(--strand-others);
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: var(--teal);
}

progress::-moz-progress-bar {
  background: var(--teal);
}
