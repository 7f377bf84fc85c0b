// Replaces a player in a squad. Other files name a player by his shirt, and must go on meaning the same man.
import path from 'node:path';
import * as z from 'zod';
import { POSITIONS } from '../../contract/index.js';
import * as field from '../../server/content/fields.js';
import { KINDS } from '../../server/content/kinds.js';
import { deriveTournament } from '../../server/tournament/index.js';
import { replaceFile } from '../files/replaceFile.js';
import { Refusal } from '../refusal.js';
import { checkFile, invalid, orRefuse } from './checks.js';
import { openDocument } from './document.js';
import { cleanText } from './forms.js';

export const replacementSchema = z.object({
  team: field.reference,
  player: field.shirt,
  // The name that the editor saw on that shirt.
  playerName: field.text(),
  name: field.text(),
  position: field.oneOf(POSITIONS),
  number: field.shirt,
});

function readReplacement(values) {
  const given = Object.entries(values).map(([name, typed]) => [name, cleanText(`${typed}`) || undefined]);
  const { data, error } = replacementSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw invalid(...error.issues.map((issue) => ({ field: issue.path[0], ...field.causeOf(issue) })));
  return data;
}

const hasPlayed = (playerId, matches) =>
  matches.some(
    ({ lineups, events, shootout }) =>
      lineups.some(({ starterIds }) => starterIds.includes(playerId)) ||
      [...events, ...shootout].some((entry) => [entry.playerId, entry.relatedPlayerId].includes(playerId)),
  );

async function setInEach({ store, folder }, kind, records, name, text) {
  for (const { id } of records) {
    await replaceFile(path.join(folder, store.fileOf(kind, id)), (bytes) => {
      const document = bytes && orRefuse('unreadable', () => openDocument(bytes));
      document?.set([name], text);
      return { bytes: document?.bytes() };
    });
  }
}

export async function replacePlayer(newsroom, { request, values, isRestore }, editor) {
  const { store, journal, now } = newsroom;
  const { team: id, player, playerName, name, position, number } = readReplacement(values);
  const { content } = await store.load();
  const file = store.fileOf('teams', id);
  if (!file) throw invalid({ field: 'team', code: 'unknownTeam', values: { id } });
  const outgoingIn = (squad = []) =>
    squad.find((one) => one.number === player && cleanText(one.name) === playerName);
  const playerId = `${id}-${player}`;
  // His past matches need him in the squad, under his own shirt.
  // When a replacement is restored, whoever has played in the shirt that passed on was the newcomer.
  const staysInSquad =
    !(isRestore && number === player) &&
    hasPlayed(playerId, deriveTournament(content, { now: now() }).matches);

  function change(before) {
    const { squad } = orRefuse('unreadable', () => KINDS.teams.read(before ?? Buffer.alloc(0), id)).record;
    const outgoing = outgoingIn(squad);
    if (!outgoing) throw new Refusal('squadChanged', { field: 'player' });
    if (number === player && staysInSquad) throw new Refusal('hasPlayed', { field: 'number' });
    if (number !== player && squad.some((one) => one.number === number)) {
      throw invalid({ field: 'number', code: 'shirtTaken' });
    }
    const document = openDocument(before);
    const isInHisPlace = number === player && position === outgoing.position;
    if (!staysInSquad && !isInHisPlace) document.set(['squad', outgoing.position, `${player}`], '');
    document.set(['squad', position, `${number}`], name);
    const bytes = document.bytes();
    checkFile(store, 'teams', id, bytes);
    return { bytes, answer: { id } };
  }

  // His notes get his name first, so that the newcomer is never published as injured.
  if (outgoingIn(content.teams.find((team) => team.id === id)?.squad)) {
    const notes = content.availability.filter((note) => note.playerId === playerId && !note.playerName);
    await setInEach(newsroom, 'availability', notes, 'playerName', playerName);
  }
  const entry = { do: 'replacePlayer', values: { player, playerName, name, position, number } };
  const answer = await journal.save({ request, editor, kind: 'teams', id, file, entry }, change);
  if (!staysInSquad) {
    const transfers = content.transfers.filter((one) => one.playerId === playerId && one.playerName !== name);
    await setInEach(newsroom, 'transfers', transfers, 'playerId', '');
  }
  return answer;
}
