import { screen } from '@testing-library/react-native';
import {
  button,
  currentRoute,
  goOffline,
  launch,
  open,
  openFromMore,
  press,
  pullToRefresh,
  rewriteAnswers,
  settle,
  tap,
} from './support/app';
import { network } from './support/native/network';
import { feed, travelTo, withoutStream, withStandIn } from './support/standIn';

withStandIn();

const HAT_TRICK = '2026-06-17T02:44:00Z';
const MESSI = { teamId: 'arg', id: 'arg-10' };

function expectFigures(...labels) {
  for (const label of labels) expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('Team and Player', () => {
  test('agree with each other, and follow each goal even while their own page does not arrive', async () => {
    travelTo(HAT_TRICK);
    await launch();
    await open('Team', { id: 'arg' });
    expectFigures('Played: 1', 'Goals for: 3', 'Goals against: 0');
    const { id } = (await feed.get('/matches')).find((match) => match.status === 'LIVE');
    network.meddle = (path) => (path === '/teams/arg' ? { status: 503 } : undefined);

    const goal = await feed.addEvent(id, { type: 'GOAL', minute: 81, teamId: 'arg', playerId: 'arg-10' });
    await settle();
    expectFigures('Goals for: 4');
    await open('Player', MESSI);
    expectFigures('Goals: 4');
    await feed.removeEvent(id, goal.id);
    await settle();
    expectFigures('Goals: 3');
  });

  test('a player’s only goal, once disallowed, leaves a page that cannot be refreshed', async () => {
    const goal = await feed.addEvent('m49', { type: 'GOAL', minute: 38, teamId: 'sco', playerId: 'sco-3' });
    await launch();
    await open('Player', { teamId: 'sco', id: 'sco-3' });
    expectFigures('Goals: 1');
    network.meddle = (path) => (path === '/teams/sco' ? { status: 503 } : undefined);
    await feed.removeEvent('m49', goal.id);
    await settle();
    expectFigures('Goals: 0');
  });

  test('offline and never opened, they show what the matches and the scorers say', async () => {
    travelTo(HAT_TRICK);
    await launch();
    await goOffline();
    await open('Team', { id: 'arg' });
    expectFigures('Played: 1', 'Goals for: 3', 'Yellow cards: –');
    await open('Player', MESSI);
    expect(screen.getByText('Lionel Messi')).toBeOnTheScreen();
    expectFigures('Goals: 3');
  });
});

describe('absences', () => {
  test('a row in Injuries opens its player, who shows the absence, as the team does', async () => {
    await launch();
    await openFromMore('Injuries');
    expect(screen.getAllByTestId('absence')).toHaveLength((await feed.get('/availability')).length);
    await tap(/^Themba Zwane, Out, /);
    expect(currentRoute()).toMatchObject({ name: 'Player', params: { teamId: 'rsa', id: 'rsa-11' } });
    expect(screen.getByTestId('absence')).toHaveTextContent(/^Suspendido por su expulsión.*Out$/);
    await tap('Themba Zwane, South Africa');
    expect(button('11, Themba Zwane, Out')).toBeOnTheScreen();
  });

  test('refreshing Team marks a new absence', async () => {
    const restore = rewriteAnswers(/^\/availability$/, () => []);
    await launch();
    await open('Team', { id: 'rsa' });
    expect(button('11, Themba Zwane')).toBeOnTheScreen();
    restore();
    await pullToRefresh();
    expect(button('11, Themba Zwane, Out')).toBeOnTheScreen();
  });

  test('Team says when they could not be loaded', async () => {
    withoutStream();
    network.meddle = (path) => (path === '/availability' ? { status: 500 } : undefined);
    await launch();
    await open('Team', { id: 'rsa' });
    expect(screen.getByText('Absences could not be loaded.')).toBeOnTheScreen();
  });

  test('the return match is named by its teams or else its round, and ends the absence once it starts', async () => {
    rewriteAnswers(/^\/availability$/, ([absence]) =>
      ['m53', 'm93', 'm49'].map((id) => ({ ...absence, id, status: 'DOUBTFUL', expectedReturnMatchId: id })),
    );
    await launch();
    await openFromMore('Injuries');
    const [decided, undecided, ...others] = screen.getAllByTestId('absence');
    expect(decided).toHaveTextContent(/Expected back: Czech Republic vs Mexico, 24 Jun.*Doubtful/);
    expect(undecided).toHaveTextContent(/Expected back: Round of 16, 6 Jul/);
    expect(others).toEqual([]);
  });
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
