/* The page */
.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 0 4px 0 var(--gutter);
  background: var(--bar);
  color: var(--on-bar);
}
.bar .title {
  flex: 1;
  min-width: 0;
  padding: 4px 0;
}
.bar h1 {
  font-size: 1.25rem;
  line-height: 1.1;
}
.bar button,
.days button {
  background: none;
}
.bar :focus-visible {
  outline-color: var(--on-bar);
  outline-offset: -3px;
}
.sections {
  display: flex;
  flex: 1 0 calc(100% + var(--gutter) + 4px);
  flex-wrap: wrap;
  margin: 0 -4px 0 calc(-1 * var(--gutter));
}
.sections button {
  flex: 1;
  min-width: max-content;
  border-radius: 0;
  font-weight: 400;
}
.sections [aria-current] {
  box-shadow: inset 0 -4px var(--accent);
  font-weight: 600;
}
.days {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 0 4px;
  background: var(--surface);
}
.days button {
  color: var(--primary);
}
.days time {
  flex: 1;
  font-weight: 600;
  text-align: center;
}

.pinned {
  position: sticky;
  z-index: 2;
  top: 0;
}
.pinned .notice {
  border-radius: 0;
}
button.alarm {
  display: block;
  width: 100%;
  text-decoration: underline;
}
.strip {
  display: flex;
  gap: 6px;
  overflow-x: auto;
  padding: 4px 6px;
  border-bottom: 1px solid var(--divider);
  background: var(--surface);
}
.strip button {
  flex: 1 0 auto;
}
.live {
  color: var(--live);
}
.live::before {
  display: inline-block;
  width: 0.5em;
  height: 0.5em;
  margin: 0 0.35em 0.1em 0;
  border-radius: 50%;
  background: currentColor;
  content: '';
}

main,
.matches {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--gutter);
}
main {
  max-width: 76rem;
  margin: 0 auto;
  padding: 8px 6px 2rem;
}
.empty {
  grid-column: 1 / -1;
  padding: 3rem 1rem;
  color: var(--muted);
  text-align: center;
}

@media (min-width: 45rem) {
  .bar {
    gap: 2rem;
  }
  .bar > button {
    order: 1;
  }
  .bar .title {
    flex: none;
  }
  .sections {
    flex: 1;
    align-self: stretch;
    margin: 0;
  }
  .sections button {
    flex: 0 1 10rem;
  }
  .days {
    justify-content: center;
  }
  .days time {
    flex: 0 1 12rem;
  }
  .strip {
    justify-content: center;
  }
  .strip button {
    flex-grow: 0;
  }
  main {
    padding: var(--gutter);
  }
  .matches {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .matches > :only-child,
  .finder {
    grid-column: 1 / -1;
    justify-self: center;
    width: 37rem;
  }
}

/* A match */
.card,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}
.card {
  padding: 10px;
  border-radius: var(--corner);
  background: var(--surface);
  container-type: inline-size;
  scroll-margin-top: 4rem;
}

.scoreboard {
  text-align: center;
}
.scoreboard h2 {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto minmax(0, 1fr);
  align-items: center;
  gap: 8px;
  margin-top: 4px;
  font-size: 1rem;
}
.clock.hint {
  color: var(--text);
  font-size: 1.125rem;
}
.fixture,
.hint,
.note {
  color: var(--muted);
  font-size: 0.875rem;
  text-align: center;
}
.team img {
  display: block;
  margin: 0 auto 2px;
}
.score {
  font-size: 2.5rem;
  line-height: 1;
}
.status {
  font-size: 1.1875rem;
  font-weight: 600;
}
.compact :is(.fixture, .note, img) {
  display: none;
}
.compact .score {
  font-size: 1.5rem;
}
.compact .status {
  font-size: 1rem;
}

.sides,
.side {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 10px;
}
.side {
  gap: 6px 4px;
}
.side button {
  padding: 4px 2px;
}
.side .big {
  grid-column: 1 / -1;
  font-size: 1.375rem;
  line-height: 1.1;
}

.clock {
  display: grid;
  place-items: center;
  min-height: 3.25rem;
  font-size: 1.125rem;
}
button.clock:not(.go) {
  border: 2px solid var(--outline);
  background: none;
}

.receipt,
.notice {
  padding: 6px 10px;
  border-radius: var(--corner);
}
.receipt {
  display: flex;
  align-items: center;
  min-height: 4.5rem;
  padding-right: 0;
  background: var(--background);
  color: var(--muted);
  font-size: 0.9375rem;
}
.receipt p {
  flex: 1;
  min-width: 0;
}
.receipt.saved {
  background: var(--accent-soft);
  color: var(--accent-text);
}
.receipt button,
.notice button.quiet {
  color: inherit;
  text-decoration: underline;
}
.notice {
  background: var(--warning-soft);
  color: var(--warning-text);
}
.notice.failed {
  border: 2px solid var(--danger);
  background: none;
  color: var(--danger);
}
.question {
  display: grid;
  gap: 8px;
  padding: 10px;
}
.question button:not(.primary) {
  border: 1px solid;
  background: none;
}
.losses {
  padding-top: 10px;
  scroll-margin-top: 10rem;
}
.losses h3 {
  font-size: 1rem;
}
.losses li {
  display: grid;
  gap: 4px;
  margin-top: 6px;
  padding-top: 8px;
  border-top: 1px solid var(--outline);
}
.answers {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin: 4px 0;
}
.answers button {
  flex: 1 1 auto;
}
.faults li {
  margin-top: 4px;
  font-size: 0.875rem;
}

.tools {
  display: flex;
}
.tools button {
  flex: 1 1 auto;
  padding: 4px;
}

.rows li {
  display: grid;
  border-top: 1px solid var(--divider);
}
.rows li > .go {
  margin-bottom: 8px;
}
.row {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 6px 0;
  border-radius: 0;
  background: none;
  font-weight: 400;
  text-align: left;
}
.row b {
  min-width: 2.75rem;
}
.row span {
  flex: 1;
  min-width: 0;
}
.row small {
  color: var(--muted);
}
.row .signature {
  font-size: 0.8125rem;
}
.finder .rows {
  overflow-y: auto;
  max-height: 60vh;
}

/* Its forms */
.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.scoreboard + .panel {
  border-top: 1px solid var(--divider);
}
.panel > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.result {
  font-size: 1.375rem;
  font-weight: 600;
  text-align: center;
}

.field {
  display: grid;
  gap: 4px;
  color: var(--muted);
  font-weight: 600;
}
.field.inline {
  grid-template-columns: 1fr 6.5rem;
  align-items: center;
}
.field.inline input {
  font-size: 1.125rem;
  font-weight: 600;
  text-align: center;
}

.choice {
  display: flex;
  gap: 6px;
}
.chip {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: var(--target);
  padding: 4px 6px;
  border: 1px solid var(--outline);
  border-radius: var(--corner);
  cursor: pointer;
  user-select: none;
}
.chip input {
  position: absolute;
  inset: 0;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
.chip:has(:focus-visible) {
  outline: 3px solid var(--outline);
  outline-offset: 2px;
}
.chip:has(:checked),
.player[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
.chip:has(:checked)::after,
.player[aria-pressed='true']::after {
  content: '✓' / '';
}

.players {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(8.5rem, 100%), 1fr));
  gap: 6px;
}
.players legend {
  padding: 0 0 4px;
  color: var(--muted);
}
.player {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 6px;
  font-size: 0.9375rem;
  font-weight: 400;
  line-height: 1.1;
  text-align: left;
}
.player b {
  min-width: 1.25rem;
  font-size: 1.0625rem;
  text-align: center;
}
.player span {
  flex: 1;
  min-width: 0;
}
.player small {
  color: var(--danger);
  font-size: 0.8125rem;
}

.stats {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 4px var(--gutter);
  text-align: center;
}
.stats > :is(span, .notice) {
  grid-column: 1 / -1;
}
.stats > span {
  color: var(--muted);
}
.counter {
  display: flex;
  gap: 4px;
}
.counter input {
  text-align: center;
}

.foot {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 6px 0;
  border-top: 1px solid var(--divider);
  background: var(--surface);
}
.foot > :first-child {
  flex: 1;
}

/* With large text, rows stack instead of shrinking. */
@container (max-width: 16rem) {
  .scoreboard h2,
  .sides,
  .field.inline {
    grid-template-columns: minmax(0, 1fr);
  }
  .receipt,
  .tools,
  .choice,
  .counter,
  .foot,
  .row,
  .panel > header {
    flex-wrap: wrap;
  }
  .receipt p,
  .row span {
    flex-basis: 100%;
  }
  .side {
    grid-template-columns: repeat(auto-fit, minmax(4rem, 1fr));
  }
}
