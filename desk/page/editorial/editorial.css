.editorial {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  width: 100%;
  max-width: 37rem;
  margin: 0 auto;
}
.editorial[hidden] {
  display: none;
}
.editorial > [role='status']:not(:has(p)) {
  position: absolute;
}
.editorial h2 {
  min-width: 0;
  font-size: 1.1875rem;
}
.editorial header {
  display: flex;
  align-items: center;
  margin: -6px 0 -4px -10px;
}
.editorial .row {
  flex-wrap: nowrap;
  min-height: 3.5rem;
}
.editorial .notice.done {
  padding: var(--gutter);
  background: var(--accent-soft);
  color: var(--accent-text);
  font-weight: 600;
}
.editorial .error,
.editorial .row .error {
  color: var(--danger);
  font-weight: 600;
}
.editorial .error::first-letter {
  text-transform: uppercase;
}
.editorial .tools:not(:has(button)) {
  display: none;
}
.editorial .prompt {
  padding: 10px;
}
.editorial .prompt button {
  border: 1px solid;
  background: var(--surface);
  text-decoration: none;
}

.editorial .entries {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gutter);
  margin-bottom: 4px;
}
.editorial .entry {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  color: var(--muted);
}
.editorial .entry > label {
  font-weight: 600;
}
.editorial .entry .choice {
  flex-wrap: wrap;
  color: var(--text);
}
.editorial textarea {
  width: 100%;
  padding: var(--gutter);
  border: 1px solid var(--outline);
  border-radius: var(--corner);
  background: var(--surface);
  color: var(--text);
  font: inherit;
  min-height: 4rem;
  max-height: 60vh;
  field-sizing: content;
  resize: vertical;
}
.editorial [data-control='longText'] textarea {
  min-height: 11rem;
}
.editorial select {
  text-overflow: ellipsis;
}
/* Four options make two even rows. */
.editorial .choice:has(.chip:nth-child(4)) .chip {
  flex-basis: 40%;
}
.editorial [aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.editorial [data-control='tick'] {
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0;
}
.editorial [data-control='tick'] > label {
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding-left: var(--gutter);
  color: var(--text);
}
.editorial [data-control='tick'] > input {
  order: -1;
  width: 1.5rem;
  accent-color: var(--primary);
}
.editorial [data-control='tick'] > div {
  grid-column: 1 / -1;
}

.editorial [data-control='photo'] img {
  max-width: 100%;
  max-height: 12rem;
  border-radius: var(--corner);
  justify-self: start;
}
.editorial [data-control='photo'] .chip {
  color: var(--primary);
  font-weight: 600;
}

.editorial .prompt blockquote {
  overflow-y: auto;
  max-height: 14rem;
  padding: 8px;
  border-radius: 6px;
  background: var(--surface);
  color: var(--text);
  white-space: pre-wrap;
}
