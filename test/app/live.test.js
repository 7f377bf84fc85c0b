import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '../../src/time';
import {
  button,
  idsOf,
  inside,
  labelOf,
  launch,
  open,
  pass,
  perform,
  press,
  pullToRefresh,
  redrawnBy,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { network } from './support/native/network';
import { setScreen, system } from './support/native/system';
import { brazilGoal, feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

describe('Live', () => {
  test('lists matches in play, then the rest of today, then today’s results', async () => {
    await launch();
    expect(idsOf('match')).toEqual(['m49', 'm50', 'm53', 'm54', 'm51', 'm52']);
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Live', 'In play', 'Later today', 'Today’s results']);
    expect(screen.getByText('Replay')).toBeOnTheScreen();
  });

  test('shows the replay’s own goal without a touch', async () => {
    await launch();
    await pass(MINUTE);
    expect(button(/^Morocco 1–1 Haiti, 39′/)).toBeOnTheScreen();
  });

  test('a poll that changes nothing redraws no row, and a goal redraws one', async () => {
    feed.freeze();
    await launch();
    expect(await redrawnBy('match', () => pass(5 * MINUTE))).toEqual([]);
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
    expect(idsOf('match')).toEqual(['m97']);
  });

  test('gives the final’s result once the tournament is over', async () => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    expect(screen.getByText('World champions: Spain')).toBeOnTheScreen();
    expect(button(/^Spain 1–0 Argentina/)).toBeOnTheScreen();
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

  test('stacks each row under large text, with every word still there', async () => {
    setScreen({ fontScale: 2 });
    await launch();
    for (const text of ['Scotland', '0–1', '38′', 'Brazil'])
      expect(inside('match-m49').getByText(text)).toBeOnTheScreen();
    expect(screen.getByTestId('match-m49')).toHaveStyle({ height: 194 });
  });
});

describe('Match Detail', () => {
  test('shows statistics, with a dash for what is not known yet, and lineups', async () => {
    await launch();
    await press(screen.getByTestId('match-m49'));
    expect(screen.getByText(/24 June · 18:00\sMiami Stadium, Miami/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Predict' })).toBeNull();
    await tapTab('Statistics');
    expect(screen.getByLabelText('Possession %: Scotland –, Brazil –')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Shots: Scotland \d+, Brazil \d+$/)).toBeOnTheScreen();
    await tapTab('Lineups');
    expect(screen.getAllByRole('button', { name: /^\d+, / })).toHaveLength(22);
  });

  test('shows a shoot-out and extra time', async () => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    await open('Match', { id: 'm74' });
    expect(inside('match-header').getByText('1–1 (3–4 p)')).toBeOnTheScreen();
    await open('Match', { id: 'm104' });
    expect(inside('match-header').getByText('After extra time')).toBeOnTheScreen();
    await open('Match', { id: 'm103' });
    expect(screen.queryByText('After extra time')).toBeNull();
  });

  test('explains a match that the feed does not have', async () => {
    await launch();
    await open('Match', { id: 'm999' });
    expect(screen.getByText('Not available')).toBeOnTheScreen();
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
