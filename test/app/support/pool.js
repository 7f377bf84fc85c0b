import { fireEvent, screen } from '@testing-library/react-native';
import { writeCode } from '../../../src/pool/family';
import { open, perform, press } from './app';
import { files } from './native/files';
import { onlinePhone } from './poolStore';
import { worldTime } from './standIn';

export { storedPredictions, withoutFeedTime } from './poolStore';

/** Taps by label, which is much quicker than a search by role. Of several, it takes the one on top. */
export const tapLabel = (label) => press(screen.getAllByLabelText(label).at(-1));

export async function chooseBackup(contents) {
  files.toPick = contents;
  await open('Settings');
  await tapLabel(/^Import predictions/);
}

export async function openPool(segment) {
  await open('Pool');
  await tapLabel(segment);
}

/** The code that another phone sends now. Each pick is written as "m53 cze 0-2 mex". */
export function codeFrom(id, name, ...lines) {
  const picks = lines.map((line) => {
    const [matchId, homeTeamId, home, away, awayTeamId] = line.split(/[ -]/);
    return { matchId, homeTeamId, awayTeamId, home: Number(home), away: Number(away) };
  });
  return writeCode({
    id: id.repeat(7),
    name,
    serial: Math.floor(worldTime() / 1000),
    sentAt: worldTime(),
    picks,
  });
}

export const type = (label, text) => perform(() => fireEvent.changeText(screen.getByLabelText(label), text));

/** From the Family segment, as far as the preview. */
export async function paste(text) {
  await tapLabel('Paste their picks');
  await type('Messages from your chat', text);
  await tapLabel('Continue');
}

/** Stores scores by match id before the app is launched, and the messages of these codes. */
export async function withPredictions(scores, ...codes) {
  const phone = await onlinePhone();
  for (const [id, score] of Object.entries(scores)) expect(await phone.save(id, ...score)).toBe(true);
  if (codes.length > 0) await phone.paste(codes.join('\n'));
  await phone.close();
}
