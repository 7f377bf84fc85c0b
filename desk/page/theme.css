/* The app's colour roles and type, and the plain elements. */
@font-face {
  font-family: Barlow;
  src: url('../../lib/regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Barlow;
  font-weight: 600;
  src: url('../../lib/semibold.ttf');
  font-display: swap;
}

:root {
  --background: #eef1f6;
  --surface: #fdfefe;
  --pressed: #e1e6ef;
  --divider: #d7deea;
  --outline: #5e7aab;
  --text: #131a25;
  --muted: #41567c;
  --bar: #1f56b5;
  --on-bar: #ffffff;
  --primary: #1f56b5;
  --on-primary: #ffffff;
  --primary-soft: #dce7f9;
  --accent: #4dd6a7;
  --on-accent: #0a291f;
  --accent-soft: #d6f5eb;
  --accent-text: #165f46;
  --live: #bf1252;
  --warning-soft: #fcecc4;
  --warning-text: #624704;
  --danger: #ad2525;
  --yellow-card: #f5b81e;
  --red-card: #c22929;
  --target: 3rem;
  --corner: 10px;
  --gutter: 12px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e131b;
    --surface: #171e2c;
    --pressed: #232f43;
    --divider: #253146;
    --outline: #6882b0;
    --text: #ebeef5;
    --muted: #a4b4d0;
    --bar: #1e2839;
    --on-bar: #ebeef5;
    --primary: #9fbcef;
    --on-primary: #091934;
    --primary-soft: #2a3850;
    --accent-soft: #0d3628;
    --accent-text: #7be0be;
    --live: #f486af;
    --warning-soft: #443203;
    --warning-text: #fada8a;
    --danger: #ea9a9a;
    --red-card: #d22d2d;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.25 Barlow,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}
body.settling > * {
  pointer-events: none;
}

h1,
h2,
h3,
h4,
strong,
b,
legend {
  font-weight: 600;
}
small {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}
ul {
  padding: 0;
  list-style: none;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

:focus-visible {
  outline: 3px solid var(--outline);
  outline-offset: 2px;
}
[tabindex='-1']:focus {
  outline: none;
}

button,
input,
select {
  min-width: 0;
  min-height: var(--target);
  border-radius: var(--corner);
  color: inherit;
  font: inherit;
}
input,
select {
  width: 100%;
  padding: 0 var(--gutter);
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--text);
  font-weight: 400;
}
input:user-invalid,
input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

button {
  min-width: var(--target);
  padding: 4px 10px;
  border: 0;
  background: var(--primary-soft);
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
  user-select: none;
}
button:active,
.chip:active {
  filter: brightness(0.88);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
button.go {
  background: var(--accent);
  color: var(--on-accent);
}
button.quiet {
  background: none;
  color: var(--primary);
}
button.quiet:active,
button.row:active {
  background: var(--pressed);
}
button.danger {
  border: 1px solid;
  background: none;
  color: var(--danger);
}
button.big {
  min-height: 4rem;
  font-size: 1.1875rem;
}

.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
  vertical-align: middle;
}
.icon.yellow {
  fill: var(--yellow-card);
  stroke: var(--yellow-card);
}
.icon.red {
  fill: var(--red-card);
  stroke: var(--red-card);
}
.icon.muted {
  color: var(--muted);
}
