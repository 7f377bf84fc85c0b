import Color from 'color';

const KEY_COLOURS = {
  blue: '#1F56B5',
  slate: '#4B6490',
  mint: '#4FD6A8',
  rose: '#D6145C',
  amber: '#F5B81F',
  red: '#D32F2F',
};

/** `tones.blue(40)` is the key blue at 40% lightness. */
export const tones = Object.fromEntries(
  Object.entries(KEY_COLOURS).map(([name, key]) => [
    name,
    (lightness) => Color(key).lightness(lightness).hex(),
  ]),
);
