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
.editorial > [role='status']:empty {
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
.editorial .question p {
  margin: 4px 0 8px;
}

.editorial .entries {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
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
  resize: vertical;
}
.editorial [aria-invalid='true'] {
  border: 2px solid var(--danger);
}

.editorial .tick {
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0;
}
.editorial .tick > label {
  display: flex;
  align-items: center;
  min-height: var(--target);
  padding-left: var(--gutter);
  color: var(--text);
}
.editorial .tick > input {
  order: -1;
  width: 1.5rem;
  accent-color: var(--primary);
}
.editorial .tick > div {
  grid-column: 1 / -1;
}

.editorial .photo img {
  max-width: 100%;
  max-height: 12rem;
  border-radius: var(--corner);
  justify-self: start;
}
.editorial .photo .chip {
  color: var(--primary);
  font-weight: 600;
}

.editorial .clash blockquote {
  overflow-y: auto;
  max-height: 14rem;
  margin: 6px 0;
  padding: 8px;
  border-radius: 6px;
  background: var(--surface);
  color: var(--text);
  white-space: pre-wrap;
}
