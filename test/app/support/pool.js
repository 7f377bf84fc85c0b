import { fireEvent, screen } from '@testing-library/react-native';
import { writeCode } from '../../../src/pool/family';
import { open, perform, tap, tapTab } from './app';
import { files } from './native/files';
import { network } from './native/network';
import { storage } from './native/storage';
import { withoutStream, worldTime } from './standIn';

/** Each stored prediction as "m53 cze 0-2 mex 3", where the last figure is its points. */
export const storedPredictions = () =>
  JSON.parse(storage.items.get('predictions') ?? '{"predictions":[]}')
    .predictions.map(
      (one) => `${one.matchId} ${one.homeTeamId} ${one.home}-${one.away} ${one.awayTeamId} ${one.points}`,
    )
    .sort();

/** Makes the feed one that has only the specification's routes, and never gives its time. */
export function withoutFeedTime() {
  withoutStream();
  network.meddle = (path, answer) => ({ ...answer, headers: { ...answer.headers, 'feed-time': undefined } });
}

export async function exportBackup() {
  await open('Settings');
  await tap(/^Export predictions/);
  return files.shared.at(-1).text;
}

export async function chooseBackup(contents) {
  files.toPick = contents;
  await open('Settings');
  await tap(/^Import predictions/);
}

export async function openPool(segment) {
  await open('Pool');
  await tapTab(segment);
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
  await tap('Paste their picks');
  await type('Messages from your chat', text);
  await tap('Continue');
}
