import { html } from 'htm/preact';

const PATHS = {
  left: 'M15 5l-7 7 7 7',
  right: 'M9 5l7 7-7 7',
  search: 'M16 16l5 5M4 11a7 7 0 1 0 14 0a7 7 0 1 0-14 0',
  tick: 'M4 13l5 5L20 7',
  cross: 'M6 6l12 12M18 6L6 18',
  ball: 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0M12 8.5l3.3 2.4-1.2 3.9H9.9l-1.2-3.9zM12 8.5V3M15.3 10.9l5-1.7M14.1 14.8l3 4.4M9.9 14.8l-3 4.4M8.7 10.9l-5-1.7',
  card: 'M7 4h10v16H7z',
  change: 'M8 20V5M4 9l4-4 4 4M16 4v15M12 15l4 4 4-4',
};

export const Icon = ({ name, tone = '' }) =>
  html`<svg class="icon ${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d=${PATHS[name]} /></svg>`;
