import { html } from 'htm/preact';
import { daysOf, firstDayFrom } from '../schedule.js';
import { useWords } from '../words/context.js';
import { Icon } from './Icon.js';

export function DayBar({ schedule, day, now, onDay, onFind }) {
  const { words, say } = useWords();
  const days = daysOf(schedule);
  const arrow = (icon, label, target) => html`
    <button data-repeats aria-label=${label} disabled=${!target} onClick=${() => onDay(target)}>
      <${Icon} name=${icon} />
    </button>
  `;
  return html`
    <nav class="days">
      ${arrow(
        'left',
        words.days.earlier,
        days.findLast((other) => other < day),
      )}
      <time datetime=${day}>${say.day(day)}</time>
      ${arrow(
        'right',
        words.days.later,
        days.find((other) => other > day),
      )}
      <button onClick=${() => onDay(firstDayFrom(schedule, now))}>${words.days.today}</button>
      <button aria-label=${words.find.open} onClick=${onFind}><${Icon} name="search" /></button>
    </nav>
  `;
}
