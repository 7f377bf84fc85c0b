import { processColor } from 'react-native';

// Each is a hue and a saturation.
const KEY_COLOURS = {
  blue: [218, 70.8],
  slate: [218.3, 31.5],
  mint: [159.6, 62.2],
  rose: [337.7, 82.9],
  amber: [42.9, 91.5],
  red: [0, 65.1],
};

// A colour is parsed again for each view that has it, and hex is the quickest to parse.
const asHex = (colour) => `#${(processColor(colour) >>> 0).toString(16).slice(2)}`;

/** `tones.blue(40)` is the key blue at 40% lightness. */
export const tones = Object.fromEntries(
  Object.entries(KEY_COLOURS).map(([name, [hue, saturation]]) => [
    name,
    (lightness) => asHex(`hsl(${hue}, ${saturation}%, ${lightness}%)`),
  ]),
);
