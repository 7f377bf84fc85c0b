// The browser and the phone that it plays, for the tests and the benchmarks.
import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM || onPath.find(existsSync);
  if (!found) throw new Error('Install chromium, or set CHROMIUM to its full path.');
  return found;
}

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-sync'],
};

export const SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'America/Caracas',
  colorScheme: 'light',
};
