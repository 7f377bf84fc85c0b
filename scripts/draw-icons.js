// Draws everything in assets/: a football that sends out two waves, for "live".
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#1F56B5';
const PALE_BLUE = '#EEF2F9';
const WHITE = '#FFFFFF';
const MINT = '#4FD6A8';
const DEEP_MINT = '#14A679';

// The mark fits a circle of radius 100 around the origin. Angles run clockwise from the top.
const pointAt = (radius, degrees) => {
  const angle = (degrees * Math.PI) / 180;
  return `${(radius * Math.sin(angle)).toFixed(2)},${(-radius * Math.cos(angle)).toFixed(2)}`;
};
const FIFTHS = [0, 72, 144, 216, 288];
const pentagon = (radius) => FIFTHS.map((degrees) => pointAt(radius, degrees)).join(' ');

const seamAndPanel = (degrees) => `
  <g transform="rotate(${degrees})">
    <path d="M0,-20 V-48"/>
    <polygon transform="translate(0 -66) rotate(180)" points="${pentagon(19)}"/>
  </g>`;

// One colour with holes, so that the monochrome icons keep the pattern. On a light ground
// the panels are painted; on a dark one the leather is.
function ball(colour, onLight) {
  const [leather, panels] = onLight ? ['black', 'white'] : ['white', 'black'];
  return `
    <mask id="pattern">
      <circle r="68" fill="${leather}"/>
      <g fill="${panels}" stroke="${panels}" stroke-width="4.5" stroke-linejoin="round">
        <polygon points="${pentagon(23)}"/>${FIFTHS.map(seamAndPanel).join('')}
      </g>
    </mask>
    <circle r="65" fill="${colour}" mask="url(#pattern)"/>
    <circle r="65" fill="none" stroke="${colour}" stroke-width="6"/>`;
}

const wave = (colour, degrees) => `
  <path d="M${pointAt(90, degrees - 33)} A90,90 0 0 1 ${pointAt(90, degrees + 33)}"
    fill="none" stroke="${colour}" stroke-width="14" stroke-linecap="round"/>`;

function drawing({
  pixels,
  markShare,
  ballColour = WHITE,
  waveColour = MINT,
  onLight,
  ground,
  cornerShare = 0,
}) {
  const side = 200 / markShare;
  const corner = -side / 2;
  const backdrop = `<rect x="${corner}" y="${corner}" width="${side}" height="${side}"
    rx="${side * cornerShare}" fill="${ground}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${corner} ${corner} ${side} ${side}">
    ${ground ? backdrop : ''}${ball(ballColour, onLight)}${wave(waveColour, 90)}${wave(waveColour, 270)}
  </svg>`;
}

// Android masks an adaptive icon down to a circle of 66 of its 108 units.
const ADAPTIVE_SHARE = 0.55;

const PICTURES = {
  icon: { pixels: 1024, markShare: 0.84, ground: BLUE },
  'icon-foreground': { pixels: 1024, markShare: ADAPTIVE_SHARE },
  'icon-monochrome': { pixels: 1024, markShare: ADAPTIVE_SHARE, waveColour: WHITE },
  'notification-icon': { pixels: 96, markShare: 1, waveColour: WHITE },
  favicon: { pixels: 48, markShare: 0.94, ground: BLUE, cornerShare: 0.22 },
  'splash-light': { pixels: 640, markShare: 1, ballColour: BLUE, waveColour: DEEP_MINT, onLight: true },
  'splash-dark': { pixels: 640, markShare: 1, ballColour: PALE_BLUE },
};

for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(drawing(picture)))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
