// The app spreads its requests out at random, and a test must repeat.
const systemRandom = Math.random;

afterEach(() => (Math.random = systemRandom));

/** `draw()` stands for the app's own draws. Libraries make their ids from theirs, so those stay random. */
export function fixChance(draw) {
  Math.random = () => (new Error().stack.split('\n')[2].includes('node_modules') ? systemRandom() : draw());
}
