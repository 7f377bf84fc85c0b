import { screen } from '@testing-library/react-native';
import {
  button,
  currentRoute,
  goOffline,
  inside,
  labelOf,
  launch,
  open,
  openFromMore,
  press,
  pullToRefresh,
  rewriteAnswers,
  settle,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { network } from './support/native/network';
import { system } from './support/native/system';
import { feed, TOURNAMENT_OVER, travelTo, withoutStream, withStandIn } from './support/standIn';

withStandIn();

const HAT_TRICK = '2026-06-17T02:44:00Z';
const MESSI = { teamId: 'arg', id: 'arg-10' };

function expectFigures(...labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('Team and Player', () => {
  test('agree with each other, and follow each goal', async () => {
    travelTo(HAT_TRICK);
    await launch();
    await open('Team', { id: 'arg' });
    expectFigures('Played: 1', 'Goals for: 3', 'Goals against: 0');
    const { id } = (await feed.get('/matches')).find((match) => match.status === 'LIVE');

    const goal = await feed.addEvent(id, { type: 'GOAL', minute: 81, teamId: 'arg', playerId: 'arg-10' });
    await settle();
    expectFigures('Goals for: 4');
    await open('Player', MESSI);
    expectFigures('Goals: 4');
    await feed.removeEvent(id, goal.id);
    await settle();
    expectFigures('Goals: 3');
  });

  test('a player’s only goal, once disallowed, leaves his page', async () => {
    const goal = await feed.addEvent('m49', { type: 'GOAL', minute: 38, teamId: 'sco', playerId: 'sco-3' });
    await launch();
    await open('Player', { teamId: 'sco', id: 'sco-3' });
    expectFigures('Goals: 1');
    await feed.removeEvent('m49', goal.id);
    await settle();
    expectFigures('Goals: 0');
  });

  test('offline and never opened, they show every figure', async () => {
    travelTo(HAT_TRICK);
    await launch();
    await goOffline();
    await open('Team', { id: 'arg' });
    expectFigures('Played: 1', 'Goals for: 3', 'Yellow cards: 0');
    await open('Player', MESSI);
    expect(screen.getByText('Lionel Messi')).toBeOnTheScreen();
    expectFigures('Goals: 3');
  });
});

test('More lists the 48 teams by name in the fan’s language, and each opens its Team', async () => {
  system.locale = 'es-VE';
  await launch();
  await tapTab('Más');
  await press(screen.getByLabelText(/^Selecciones, /));
  await showWholeList('teams');
  const rows = screen.getAllByTestId('team');
  expect(rows).toHaveLength(48);
  expect([rows[0], rows.at(-1)].map(labelOf)).toEqual(['Alemania, Grupo E', 'Uzbekistán, Grupo K']);
  await press(rows[0]);
  expect(currentRoute()).toMatchObject({ name: 'Team', params: { id: 'ger' } });
});

describe('a team’s place', () => {
  async function standingOf(id) {
    await open('Team', { id });
    return labelOf(screen.getByTestId('team-standing')).replace(/, Group . table$/, '');
  }

  test('comes with its fate and whom it would meet, and leads to the table', async () => {
    await launch();
    expect(await standingOf('qat')).toBe('4th in Group B, Eliminated');
    expect(screen.queryByText(/would meet/)).toBeNull();
    expect(await standingOf('bra')).toMatch(/^1st in Group C, .* · As it stands$/);
    expect(await standingOf('ger')).toBe('1st in Group E, Through');
    await press(screen.getByTestId('team-standing'));
    expect(inside('table-E').getAllByTestId('standing')).toHaveLength(4);
    await press(screen.getByLabelText(/^As it stands, would meet Paraguay, Round of 32/));
    expect(currentRoute()).toMatchObject({ name: 'Match', params: { id: 'm74' } });
  });

  test('is not given before its first match', async () => {
    travelTo('2026-06-10T12:00:00Z');
    await launch();
    expect(await standingOf('ger')).toBe('Group E table');
  });

  test('names the round that it has reached', async () => {
    travelTo('2026-07-14T16:00:00Z');
    await launch();
    expect(await standingOf('fra')).toBe('1st in Group I, Through · Semifinals');
  });

  test('after the final, says how it ended, and why Germany has 3 yellows where its matches show 5', async () => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    expect(await standingOf('esp')).toMatch(/, World champions$/);
    expect(await standingOf('arg')).toMatch(/, Runners-up$/);
    expect(await standingOf('eng')).toMatch(/, Eliminated · Semifinals$/);
    expect(await standingOf('ger')).toMatch(/, Eliminated · Round of 32$/);
    expectFigures('Yellow cards: 3');
    expect(screen.getByText(/^Cards shown to team officials count only/)).toBeOnTheScreen();
  });
});

describe('absences', () => {
  test('a row in Injuries opens its player, who shows the absence, as the team does', async () => {
    await launch();
    await openFromMore('Injuries');
    expect(screen.getAllByTestId('absence')).toHaveLength((await feed.get('/availability')).length);
    await tap(/^Teboho Mokoena, Out, /);
    expect(currentRoute()).toMatchObject({ name: 'Player', params: { teamId: 'rsa', id: 'rsa-4' } });
    expect(screen.getByTestId('absence')).toHaveTextContent(/^Suspended for two yellow cards.*Out$/);
    await tap('Teboho Mokoena, South Africa');
    expect(button('4, Teboho Mokoena, Out')).toBeOnTheScreen();
  });

  test('a player whose shirt has passed on keeps his name, and has left the squad', async () => {
    const left = { playerId: 'mex-cesar-montes', playerName: 'César Montes', teamId: 'mex' };
    rewriteAnswers(/^\/availability$/, ([first]) => [{ ...first, ...left }]);
    await launch();
    await open('Player', { teamId: 'mex', id: left.playerId });
    expect(button('César Montes, Mexico')).toBeOnTheScreen();
    expect(screen.getByText('He has left the squad.')).toBeOnTheScreen();
    expect(screen.queryByText(/not in the squad/)).toBeNull();
  });

  test('refreshing Team marks a new absence', async () => {
    const restore = rewriteAnswers(/^\/availability$/, () => []);
    await launch();
    await open('Team', { id: 'rsa' });
    expect(button('4, Teboho Mokoena')).toBeOnTheScreen();
    restore();
    await pullToRefresh();
    expect(button('4, Teboho Mokoena, Out')).toBeOnTheScreen();
  });

  test('Team says when they could not be loaded', async () => {
    withoutStream();
    network.meddle = (path) => (path === '/availability' ? { status: 500 } : undefined);
    await launch();
    await open('Team', { id: 'rsa' });
    expect(screen.getByText('Absences could not be loaded.')).toBeOnTheScreen();
  });

  test('the return match is named by its teams if they include his, or else by its round, and ends the absence once it starts', async () => {
    rewriteAnswers(/^\/availability$/, ([absence]) =>
      ['m53', 'm93', 'm55', 'm49'].map((id) => ({
        ...absence,
        id,
        teamId: 'mex',
        status: 'DOUBTFUL',
        expectedReturnMatchId: id,
      })),
    );
    await launch();
    await openFromMore('Injuries');
    const [decided, undecided, ofOtherTeams, ...others] = screen.getAllByTestId('absence');
    expect(decided).toHaveTextContent(/Expected back: Czech Republic vs Mexico, 24 Jun.*Doubtful/);
    expect(undecided).toHaveTextContent(/Expected back: Round of 16, 6 Jul/);
    expect(ofOtherTeams).toHaveTextContent(/Expected back: Group E, 25 Jun/);
    expect(others).toEqual([]);
  });

  test.each([
    ['his team’s next match', 'm61', 'Back', 0],
    ['a later match', 'm77', 'Out', 1],
  ])(
    'expected back for %s, a player has one answer in the squad and the preview',
    async (_, id, marker, missing) => {
      const mbappe = { teamId: 'fra', playerId: 'fra-10', playerName: 'Kylian Mbappé', status: 'OUT' };
      rewriteAnswers(/^\/availability$/, ([absence]) => [
        { ...absence, ...mbappe, ban: null, expectedReturnMatchId: id },
      ]);
      await launch();
      await open('Team', { id: 'fra' });
      expect(screen.getByLabelText(`10, Kylian Mbappé, ${marker}`)).toBeOnTheScreen();
      await open('Match', { id: 'm61' });
      expect(screen.queryAllByTestId('absence')).toHaveLength(missing);
      expect(screen.queryAllByText('No absences reported')).toHaveLength(1 - missing);
    },
  );
});

test('Transfers lists each move on its own date, and opens a player who is in a squad', async () => {
  const [{ fromClub, toClub }] = await feed.get('/transfers');
  rewriteAnswers(/^\/transfers$/, ([first, second]) => [
    { ...first, playerId: 'arg-10', date: '2026-06-23' },
    { ...second, playerId: null },
  ]);
  await launch();
  await openFromMore('Transfers');
  const [inSquad, other] = screen.getAllByTestId('transfer');
  expect(inSquad).toHaveTextContent(new RegExp(`From ${fromClub} to ${toClub}\\s23 June 2026`));
  await press(other);
  expect(currentRoute().name).toBe('Transfers');
  await press(inSquad);
  expect(currentRoute()).toMatchObject({ name: 'Player', params: MESSI });
});
