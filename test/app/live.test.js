import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createWording, translatorFor } from '../../src/i18n';
import { STRONG } from '../../src/theme';
import { HOUR, MINUTE, SECOND } from '../../src/time';
import {
  button,
  idsOf,
  inside,
  labelOf,
  launch,
  open,
  back,
  rewriteAnswers,
  settle,
  pass,
  perform,
  pullToRefresh,
  redrawnBy,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { network } from './support/native/network';
import { setScreen, system } from './support/native/system';
import { brazilGoal, feed, TOURNAMENT_OVER, travelTo, withoutStream, withStandIn } from './support/standIn';

withStandIn();

const HIDDEN_TOO = { includeHiddenElements: true };

const headings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);
const rowLabel = (id) => labelOf(screen.getByTestId(`match-${id}`));

describe('Live', () => {
  test('lists matches in play, then the rest of today, then today’s results', async () => {
    await launch();
    expect(idsOf('match')).toEqual(['m49', 'm50', 'm53', 'm54', 'm51', 'm52']);
    expect(headings()).toEqual(['Live', 'In play', 'Later today', 'Today’s results']);
    expect(screen.getByText('Replay')).toBeOnTheScreen();
    expect(screen.getByText(/^Diario de Ejemplo/)).toBeOnTheScreen();
  });

  test('shows the replay’s own goal without a touch', async () => {
    await launch();
    await pass(MINUTE, 10 * SECOND);
    expect(button(/^Morocco 1–1 Haiti, 39′/)).toBeOnTheScreen();
  });

  test('a poll that changes nothing redraws no row, and a goal redraws one', async () => {
    feed.freeze();
    await launch();
    expect(await redrawnBy('match', () => pass(5 * MINUTE, 10 * SECOND))).toEqual([]);
    await feed.addEvent('m49', brazilGoal);
    expect(await redrawnBy('match', () => pass(30 * SECOND))).toEqual(['m49']);
  });

  test('shows stoppage time and red cards', async () => {
    await feed.patch('m49', { minute: 45, addedMinute: 2 });
    await feed.addEvent('m49', { type: 'RED', minute: 30, teamId: 'sco', playerId: 'sco-3' });
    await launch();
    expect(inside('match-m49').getByText('45+2′')).toBeOnTheScreen();
    expect(inside('match-m49').getByTestId('red-cards-home')).toHaveTextContent('1');
    expect(button(/1 red card for Scotland/)).toBeOnTheScreen();
  });

  test('names the next kickoff on a day with no match', async () => {
    travelTo('2026-07-08T16:00:00Z');
    await launch();
    expect(screen.getByText('No matches today')).toBeOnTheScreen();
    expect(screen.getByText(/^Next kickoff: Thursday,? 9 July, 16:00$/)).toBeOnTheScreen();
    expect(idsOf('match')[0]).toBe('m97');
    await feed.patch('m97', { status: 'POSTPONED' });
    await settle();
    expect(screen.getByText(/^Next kickoff: Friday,? 10 July/)).toBeOnTheScreen();
    expect(idsOf('match')).not.toContain('m97');
  });

  test('names the champions, with the final’s result', async () => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    expect(screen.getByText('World champions: Spain')).toBeOnTheScreen();
    expect(button(/^Spain 1–0 Argentina, After extra time/)).toBeOnTheScreen();
  });

  test('keeps a match in play past midnight, through a two-hour stoppage', async () => {
    system.timeZone = 'Europe/London';
    const { kickoffUtc } = (await feed.get('/matches/m42')).match;
    travelTo(Date.parse(kickoffUtc) + 2.5 * HOUR);
    await launch();
    expect(labelOf(screen.getByTestId('match-m42'))).toMatch(/Half-time, 22:00/);
    expect(idsOf('match')[0]).toBe('m42');
  });

  test('takes "today" from the feed’s clock when the phone’s is days wrong', async () => {
    jest.setSystemTime(Date.parse('2027-01-06T12:00:00Z'));
    await launch();
    expect(idsOf('match')).toHaveLength(6);
  });

  test('a slow answer saying 0–1 does not undo a newer one saying 0–2', async () => {
    withoutStream();
    await launch();
    let deliver;
    await feed.patch('m49', { minute: 39 });
    network.meddle = () => new Promise((resolve) => (deliver = resolve));
    await pass(30 * SECOND);
    network.meddle = () => {};
    await feed.addEvent('m49', brazilGoal);
    await pullToRefresh();
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
    await perform(deliver);
    expect(inside('match-m49').getByText('0–2')).toBeOnTheScreen();
  });

  test('a favourite, starred on Team, is starred and first in its section', async () => {
    await launch();
    await open('Team', { id: 'hai' });
    await tap('Add Haiti to favourites');
    expect(button('Remove Haiti from favourites')).toBeOnTheScreen();
    await back();
    expect(idsOf('match')).toEqual(['m50', 'm49', 'm53', 'm54', 'm51', 'm52']);
    expect(inside('match-m50').getByText('★', HIDDEN_TOO)).toBeOnTheScreen();
    expect(inside('match-m49').queryByText('★', HIDDEN_TOO)).toBeNull();
  });

  test('says that a match is suspended, with its note, or abandoned, with its score', async () => {
    await feed.patch('m49', { status: 'HALFTIME', interruption: 'SUSPENDED', note: 'Lightning' });
    await feed.patch('m50', { status: 'POSTPONED', interruption: 'ABANDONED' });
    await launch();
    expect(rowLabel('m49')).toMatch(/^Scotland 0–1 Brazil, Suspended · 38′, Lightning, /);
    expect(inside('match-m49').getByText(/^Lightning · /)).toBeOnTheScreen();
    expect(rowLabel('m50')).toMatch(/^Morocco 0–1 Haiti, Abandoned · 38′, /);
    expect(headings()).toContain('Also today');
  });

  test('says when a score is not known, and claims nothing for a status that it does not know', async () => {
    const noScore = { homeScore: null, awayScore: null };
    const changes = { m49: noScore, m51: noScore, m53: { status: 'UNDER_REVIEW' } };
    rewriteAnswers(/^\/matches(\?|$)/, (matches) =>
      matches.map((match) => ({ ...match, ...changes[match.id] })),
    );
    await launch();
    expect(rowLabel('m49')).toMatch(/^Scotland – Brazil, 38′, The score is not known yet/);
    expect(rowLabel('m51')).toMatch(/^Switzerland – Canada, Full time, The score is not known yet/);
    expect(inside('match-m51').queryByText('vs')).toBeNull();
    expect(rowLabel('m53')).toMatch(/^Czech Republic vs Mexico, Status unknown/);
    expect(headings()).toContain('Also today');
  });

  test('words a match that is in doubt, one that awaits its kickoff, and one that was awarded', async () => {
    await feed.patch('m49', { inDoubt: true });
    await feed.patch('m50', { status: 'SCHEDULED' });
    await feed.patch('m51', { awarded: true, homeScore: 0, awayScore: 3 });
    await launch();
    await showWholeList('live');
    expect(headings()).toEqual([
      'Live',
      'Yet to kick off',
      'Later today',
      'Today’s results',
      'Awaiting confirmation',
    ]);
    expect(rowLabel('m49')).toMatch(/Brazil, Unconfirmed, The result awaits confirmation, 24 Jun/);
    expect(rowLabel('m50')).toMatch(/^Morocco vs Haiti, Awaiting kickoff, 18:00/);
    expect(rowLabel('m51')).toMatch(/^Switzerland 0–3 Canada, Awarded/);
  });

  test('in Spanish, names the 16 venues in Spanish, and any other as it was typed', async () => {
    const stadiums = new Set((await feed.get('/matches')).map(({ stadium }) => stadium));
    const { stadium } = createWording(translatorFor('es'), 'es', {});
    expect([...stadiums].map((name) => stadium({ stadium: name }))).toEqual(
      Array(16).fill(expect.stringMatching(/^Estadio /)),
    );
    system.locale = 'es-VE';
    await feed.patch('m49', { stadium: 'Hard Rock Stadium' });
    await launch();
    expect(rowLabel('m49')).toMatch(/Hard Rock Stadium$/);
    await open('Match', { id: 'm53' });
    expect(screen.getByText(/Estadio Ciudad de México, Ciudad de México$/)).toBeOnTheScreen();
  });

  test('marks the winner, of a shoot-out too', async () => {
    travelTo('2026-06-30T00:00:00Z');
    await launch();
    const name = (text) => inside('match-m74').getByText(text);
    expect(name('Paraguay')).toHaveStyle({ fontFamily: STRONG });
    expect(name('Germany')).not.toHaveStyle({ fontFamily: STRONG });
    expect(name('After extra time')).toBeOnTheScreen();
  });

  test('stacks each row under large text, with every word still there', async () => {
    setScreen({ fontScale: 2 });
    await launch();
    for (const text of ['Scotland', '0–1', '38′', 'Brazil'])
      expect(inside('match-m49').getByText(text)).toBeOnTheScreen();
    expect(screen.getByTestId('match-m49')).toHaveStyle({ height: 194 });
  });
});

describe('a screen reader', () => {
  const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.splice(0).flat();
  const score = (id, goal) => feed.addEvent(id, goal).then(settle);
  const haitiGoal = { type: 'GOAL', minute: 38, teamId: 'hai', playerId: 'hai-9' };

  beforeEach(() => void announced());

  test('hears a goal once on Live and on its own match, and not on another screen', async () => {
    feed.freeze();
    await launch();
    expect(announced()).toEqual([]);
    await score('m49', brazilGoal);
    expect(announced()).toEqual([expect.stringMatching(/^Goal for Brazil! Scotland 0–2 Brazil · .+ 38′$/)]);

    await open('Match', { id: 'm50' });
    await score('m50', haitiGoal);
    await score('m49', { ...brazilGoal, minute: 37 });
    expect(announced()).toEqual([expect.stringMatching(/^Goal for Haiti! Morocco 0–2 Haiti/)]);

    await open('Teams');
    await score('m50', { ...haitiGoal, minute: 37 });
    expect(announced()).toEqual([]);
  });

  test('is left to read the alert, for a goal that gives one', async () => {
    await launch();
    await open('Team', { id: 'bra' });
    await tap('Add Brazil to favourites');
    await back();
    await score('m49', brazilGoal);
    await score('m50', haitiGoal);
    expect(announced()).toEqual([expect.stringMatching(/^Goal for Haiti!/)]);
  });
});

describe('Fixtures', () => {
  test('holds all 104 matches and opens at today', async () => {
    await launch();
    await tapTab('Fixtures');
    expect(inside('fixtures').getAllByRole('heading')[0]).toHaveTextContent(/^Today · Wednesday,? 24 June$/);
    await showWholeList('fixtures');
    expect(idsOf('match')).toHaveLength(104);
  });

  test.each([
    ['America/Caracas', /^Thursday,? 11 June$/, '22:00'],
    ['Asia/Tokyo', /^Friday,? 12 June$/, '11:00'],
  ])('in %s, lists match 2 on its local day and time', async (timeZone, day, time) => {
    system.timeZone = timeZone;
    await launch();
    await tapTab('Fixtures');
    await tap('Group A', 'checkbox');
    await tap('Matchday 1', 'checkbox');
    expect(inside('fixtures').getByRole('heading')).toHaveTextContent(day);
    expect(labelOf(screen.getByTestId('match-m2'))).toContain(`, ${time}, `);
  });

  test('combines a group with a knockout round, and says when nothing fits', async () => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    await tapTab('Fixtures');
    await tap('Group C', 'checkbox');
    await tap('Round of 32', 'checkbox');
    expect(idsOf('match')).toEqual(['m76', 'm75']);
    await tap('Final', 'checkbox');
    expect(screen.getByText('No matches fit these filters')).toBeOnTheScreen();
    await tap('Group C', 'checkbox');
    expect(idsOf('match')).toEqual(['m104']);
  });
});
