import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  byKickoff,
  CARRIED_LISTS,
  isUnderWay,
  KEYED_TABLES,
  patched,
  rankScorers,
  versionOf,
  withoutProspects,
  withTotals,
} from '../../contract/index.js';
import { createClock } from '../clock.js';
import { loadTournament } from '../test/folders.js';
import { REPLAY_START } from '../test/standInClient.js';
import { LISTS, createFeed } from './feed.js';
import { createStandIn } from './standIn.js';
import { createStream } from './stream.js';

const { content } = await loadTournament();
const MINUTE = 60_000;

function running(t, { at = REPLAY_START, speed = 0, onDefect = assert.ifError } = {}) {
  const clock = createClock({ at: Date.parse(at), speed });
  const standIn = createStandIn();
  const feed = createFeed({ clock, amend: (match) => standIn.amend(match) });
  feed.publish(content);
  const stream = createStream({ feed, clock, onDefect });
  t.after(stream.stop);

  const answer = (part, id) => feed.answer(clock.now(), part, id);
  const poll = (part, id) => JSON.parse(answer(part, id).bytesIn('identity'));

  function join(onMessage = () => {}) {
    const listener = {
      written: [],
      messages: [],
      write(bytes) {
        const [, data] = /^data:(.*)\n\n$/.exec(bytes);
        listener.written.push(bytes);
        listener.messages.push(JSON.parse(data));
        onMessage(listener.messages.at(-1));
      },
      end: () => (listener.hasEnded = true),
    };
    stream.join(listener);
    return listener;
  }

  function patch(id, fields) {
    standIn.patch(id, fields);
    feed.invalidate();
  }

  return { clock, standIn, feed, stream, answer, poll, join, patch };
}

// To a listener, as to the app, a null field is an absent one.
const withoutNulls = (value) => JSON.parse(JSON.stringify(value, (key, field) => field ?? undefined));

/** Polls the lists once, as the app does, and from then on only listens. */
function follower({ poll, answer, join }) {
  const held = {
    matches: Object.fromEntries(poll('matches').map((match) => [match.id, match])),
    details: {},
    standings: KEYED_TABLES.standings(poll('standings')),
    scorers: KEYED_TABLES.scorers(poll('scorers')),
    totals: KEYED_TABLES.totals(poll('totals')),
    routes: {},
  };
  const listener = join(({ matches = {}, patches = {}, prospects = {}, routes, versions, ...tables }) => {
    const patchedDetails = Object.entries(patches).map(([id, patch]) => {
      assert.ok(held.details[id], `A patch came for ${id}, which the listener does not hold.`);
      return [id, patched(held.details[id], patch)];
    });
    for (const [id, detail] of [...Object.entries(matches), ...patchedDetails])
      [held.details[id], held.matches[id]] = [detail, detail?.match];
    for (const [id, patch] of Object.entries(prospects)) {
      held.matches[id] = patched(held.matches[id], patch);
      if (held.details[id]) held.details[id] = patched(held.details[id], { match: patch });
    }
    held.versions = versions ?? held.versions;
    for (const table of Object.keys(KEYED_TABLES))
      if (tables[table]) held[table] = patched(held[table], tables[table]);
    Object.assign(held.routes, routes);
  });
  const tagsOf = (lists) => Object.fromEntries(lists.map((list) => [`/${list}`, answer(list)?.etag ?? null]));
  assert.deepEqual(held.routes, tagsOf(LISTS));

  function check() {
    // The polls come first: one of them may be what brings in a new edition.
    const [matches, standings, scorers] = [poll('matches'), poll('standings'), poll('scorers')];
    const same = (streamed, polled) => assert.deepEqual(withoutNulls(streamed), withoutNulls(polled));
    same(Object.values(held.matches).filter(Boolean).sort(byKickoff), matches);
    same(held.standings, KEYED_TABLES.standings(standings));
    same(rankScorers(Object.values(held.scorers)), scorers);
    same(held.totals, KEYED_TABLES.totals(poll('totals')));
    assert.equal(held.versions, CARRIED_LISTS.map((list) => versionOf(answer(list).etag)).join(' '));
    for (const [id, detail] of Object.entries(held.details)) if (detail) same(detail, poll('match', id));
    const announced = tagsOf(LISTS.filter((list) => !(list in held)));
    assert.deepEqual({ ...held.routes, ...announced }, held.routes);
  }
  return { listener, check };
}

const someMatch = fc.constantFrom('m49', 'm50', 'm53', 'm74', 'm76');
const step = (kind, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });
const anyStep = fc.oneof(
  step('join'),
  step('leave'),
  step('tick', { by: fc.integer({ min: -2 * MINUTE, max: 12 * MINUTE }), isTold: fc.boolean() }),
  step('tick', { by: fc.integer({ min: -300 * MINUTE, max: 2000 * MINUTE }), isTold: fc.boolean() }),
  step('status', { id: someMatch, status: fc.constantFrom('SCHEDULED', 'LIVE', 'FINISHED', 'POSTPONED') }),
  step('addEvent', { id: someMatch, minute: fc.nat(90), type: fc.constantFrom('GOAL', 'OWN_GOAL', 'RED') }),
  step('removeEvent', { id: someMatch, nth: fc.nat(3) }),
  step('publish', {
    without: fc.option(someMatch),
    emptied: fc.constantFrom('articles', 'jackpot', 'transfers'),
  }),
  step('rename'),
);
const anyStart = fc.constantFrom(REPLAY_START, '2026-06-24T23:55:00Z', '2026-06-29T23:15:00Z');

const renamed = (team) => ({ ...team, squad: team.squad.map((player) => ({ ...player, name: 'Otro' })) });

test('a listener that joins at any time, and applies each message, always holds what a poll answers', (t) => {
  const property = fc.property(anyStart, fc.array(anyStep, { minLength: 8, maxLength: 14 }), (at, steps) => {
    const scene = running(t, { at });
    const { clock, standIn, feed, stream } = scene;
    const followers = [follower(scene)];
    const detailOf = (id) => feed.currentEdition().match(id) || { match: {}, events: [] };
    const actions = {
      join: () => followers.push(follower(scene)),
      leave: () => stream.leave(followers.shift()?.listener),
      tick({ by, isTold }) {
        clock.set({ at: clock.now() + by });
        if (isTold) stream.tellTime();
      },
      status: ({ id, status }) => scene.patch(id, { status }),
      addEvent({ id, minute, type }) {
        const { match } = detailOf(id);
        const [teamId, playerId] = [match.homeTeamId, `${match.homeTeamId}-9`];
        if (teamId) standIn.addEvent(match, { id: standIn.nextEventId(id), minute, type, teamId, playerId });
        feed.invalidate();
      },
      removeEvent({ id, nth }) {
        const { match, events } = detailOf(id);
        if (events[nth]) standIn.removeEvent(match, events[nth].id);
        feed.invalidate();
      },
      publish: ({ without, emptied }) =>
        feed.publish({
          ...content,
          matches: content.matches.filter(({ id }) => id !== without),
          [emptied]: [],
        }),
      rename: () => feed.publish({ ...content, teams: content.teams.map(renamed) }),
    };
    for (const next of steps) {
      actions[next.kind](next);
      for (const { check } of followers) check();
    }
    stream.stop();
  });
  fc.assert(property, { seed: 2026, numRuns: 15, endOnFailure: true });
});

test('at any instant, the packs and the totals together say what each match’s and team’s own route says', (t) => {
  const { clock, poll } = running(t);
  const kickoffs = poll('matches').map(({ kickoffUtc }) => Date.parse(kickoffUtc));
  const property = fc.property(
    fc.constantFrom(...kickoffs),
    fc.integer({ min: -70, max: 170 }),
    (kickoff, minutes) => {
      clock.set({ at: kickoff + minutes * MINUTE });
      const packs = poll('packs').map((entry) => ({ entry, ...poll('pack', entry.id) }));
      const [matches, totals] = [poll('matches'), poll('totals')];
      assert.deepEqual(
        packs.flatMap(({ entry }) => entry.matches ?? []).sort(),
        matches.map(({ id }) => id).sort(),
      );
      assert.equal(packs.flatMap(({ entry }) => entry.teams ?? []).length, 48);
      for (const { entry, revision, answers } of packs) {
        assert.equal(revision, entry.revision);
        for (const id of entry.matches ?? []) {
          const { match, ...detail } = poll('match', id);
          const expected = isUnderWay(match) ? undefined : { ...detail, match: withoutProspects(match) };
          assert.deepEqual(answers[`/matches/${id}`], expected);
        }
        for (const id of entry.teams ?? []) {
          const [page, row] = [answers[`/teams/${id}`], totals.find(({ teams }) => teams[id])];
          assert.deepEqual(row ? withTotals(page, row) : page, poll('team', id));
        }
      }
    },
  );
  fc.assert(property, { seed: 2026, numRuns: 10 });
});

test('no pack changes while only the matches in play do, and a new minute moves one number of the totals', (t) => {
  const { clock, stream, join, patch } = running(t);
  const { messages } = join();
  clock.set({ at: clock.now() + 2 * MINUTE });
  stream.tellTime();
  clock.set({ at: clock.now() + MINUTE });
  stream.tellTime();
  assert.deepEqual(Object.values(messages.at(-1).totals).map(Object.keys), [['minutes'], ['minutes']]);
  patch('m49', { homeScore: 5 });
  assert.ok(messages.at(-1).prospects);
  assert.deepEqual(
    messages.slice(1).flatMap(({ routes, matches }) => routes ?? matches ?? []),
    [],
  );
});

test('every listener is written the very same bytes, and a goal costs the goal alone', (t) => {
  const { join, patch } = running(t);
  const listeners = [join(), join()];
  patch('m50', { homeScore: 1 });
  assert.equal(listeners[0].written[1], listeners[1].written[1]);
  assert.deepEqual(listeners[0].messages[1].patches, { m50: { match: { homeScore: 1 } } });
  assert.equal(listeners[0].messages[1].matches, undefined);
});

test('an edition that only a poll saw is told too, so that its undoing is', (t) => {
  const { clock, join, poll } = running(t);
  const { messages } = join();
  for (const at of ['2026-06-24T22:40:00Z', REPLAY_START]) {
    clock.set({ at: Date.parse(at) });
    poll('matches');
  }
  assert.deepEqual(
    messages.slice(1).map(({ patches }) => patches.m50.match.homeScore),
    [1, 0],
  );
});

test('a publish that changes nothing says nothing', (t) => {
  const { feed, join } = running(t);
  const { messages } = join();
  feed.publish({ ...content });
  assert.equal(messages.length, 1);
});

test('a change to one match makes that match’s answer again, and no other’s', (t) => {
  const { feed, join, patch } = running(t);
  join();
  const { mock } = t.mock.method(feed, 'answer');
  patch('m50', { homeScore: 1 });
  assert.deepEqual(
    mock.calls.flatMap(({ arguments: [, , id] }) => id ?? []),
    ['m50'],
  );
});

test('the time is given after 20 s of silence, and not sooner', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { join, patch } = running(t);
  const { messages } = join();
  t.mock.timers.tick(15_000);
  patch('m50', { homeScore: 1 });
  t.mock.timers.tick(19_999);
  assert.equal(messages.length, 2);
  t.mock.timers.tick(1);
  t.mock.timers.tick(20_000);
  assert.deepEqual(messages.slice(2), Array(2).fill({ at: Date.parse(REPLAY_START) }));
});

test('once the last listener has left, neither a publish nor the clock costs any work', (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const { feed, clock, standIn, stream, join } = running(t, { speed: 1000 });
  stream.leave(join());
  const work = [t.mock.method(standIn, 'amend'), t.mock.method(clock, 'now')];
  feed.publish({ ...content });
  t.mock.timers.tick(MINUTE);
  assert.deepEqual(
    work.map(({ mock }) => mock.callCount()),
    [0, 0],
  );
});

test('a defect in telling a change ends the listeners, is reported, and leaves the polls alone', (t) => {
  const defects = [];
  const { feed, join, patch, poll } = running(t, { onDefect: (error) => defects.push(error) });
  const listener = join();
  t.mock.method(feed, 'answer', () => assert.fail('a defect'), { times: 1 });
  patch('m50', { homeScore: 5 });
  assert.deepEqual([listener.hasEnded, listener.messages.length, defects.length], [true, 1, 1]);
  assert.equal(poll('match', 'm50').match.homeScore, 5);
  assert.equal(join().messages[0].matches.m50.match.homeScore, 5);
});
