import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { i18n } from '../../src/i18n';
import {
  back,
  button,
  currentRoute,
  goOffline,
  idsOf,
  inside,
  labelOf,
  launch,
  open,
  openFromMore,
  perform,
  press,
  restart,
  rewriteAnswers,
  showWholeList,
  tap,
  tapTab,
} from './support/app';
import { files } from './support/native/files';
import { network } from './support/native/network';
import { setScreen, system } from './support/native/system';
import { visitEveryScreen } from './support/screens';
import { feed, TOURNAMENT_OVER, travelTo, withStandIn } from './support/standIn';

withStandIn();

describe('Tables', () => {
  test('marks the places that go through and the teams now playing, then lists the thirds', async () => {
    await launch();
    await tapTab('Tables');
    await showWholeList('groups');
    const labels = (table) => inside(`table-${table}`).getAllByTestId('standing').map(labelOf);
    expect(labels('B').map((label) => label.includes('Goes through'))).toEqual([true, true, false, false]);
    expect(labels('B').join()).not.toContain('Playing now');
    expect(labels('C').filter((label) => label.includes('Playing now'))).toHaveLength(4);
    expect(labels('thirds').map((label) => label.includes('best eight'))).toEqual([
      ...Array(8).fill(true),
      ...Array(4).fill(false),
    ]);
  });

  test('keeps the server’s order: level on points, the winner of their match is first despite goal difference', async () => {
    travelTo(TOURNAMENT_OVER);
    const scores = {
      'mex rsa': [9, 0],
      'mex kor': [0, 1],
      'cze mex': [0, 9],
      'kor cze': [1, 0],
      'rsa kor': [1, 0],
      'cze rsa': [0, 0],
    };
    for (const match of (await feed.get('/matches')).filter(({ group }) => group === 'A')) {
      await feed.finish(match.id, ...scores[`${match.homeTeamId} ${match.awayTeamId}`]);
    }
    await launch();
    await tapTab('Tables');
    const [first, second] = inside('table-A').getAllByTestId('standing').map(labelOf);
    expect(first).toMatch(/^1\. South Korea.*Goal difference 1, Points 6$/);
    expect(second).toMatch(/^2\. Mexico.*Goal difference 17, Points 6$/);
  });

  test('a scorer opens Player Stats, and a team name opens Team', async () => {
    travelTo(TOURNAMENT_OVER);
    await launch();
    await tapTab('Tables');
    await tapTab('Scorers');
    await tap(/^1\. Kylian Mbappé, Goals 10, Assists 4, Minutes 7\d\d$/);
    for (const fact of ['Goals: 10', 'Assists: 4', 'Matches played: 8'])
      expect(screen.getByLabelText(fact)).toBeOnTheScreen();
    await back();
    await press(screen.getAllByRole('button', { name: 'France' })[0]);
    expect(screen.getByText(/^Group I\sCoach: Didier Deschamps$/)).toBeOnTheScreen();
    expect(idsOf('match')).toHaveLength(8);
    expect(screen.getAllByRole('button', { name: /^\d+, / })).toHaveLength(26);
  });

  test('draws match 89 beside its feeders, 74 and 77, and names undecided slots', async () => {
    await launch();
    await tapTab('Tables');
    await tapTab('Bracket');
    const frame = (id) => StyleSheet.flatten(screen.getByTestId(`bracket-${id}`).props.style);
    const [home, away, match] = ['m74', 'm77', 'm89'].map(frame);
    expect(away.top - home.top).toBeLessThan(home.height * 1.2);
    expect(match.top).toBe((home.top + away.top) / 2);
    expect(match.left).toBeGreaterThan(home.left + home.width);
    expect(inside('bracket-m74').getByText('Winner Group E')).toBeOnTheScreen();
    expect(inside('bracket-m89').getAllByText('TBD')).toHaveLength(2);
  });

  test('turns the swipe between segments off on the bracket', async () => {
    const canSwipe = () =>
      screen.UNSAFE_root.findAll(({ props }) => 'swipeEnabled' in props)[0].props.swipeEnabled;
    await launch();
    await tapTab('Tables');
    expect(canSwipe()).toBe(true);
    await tapTab('Bracket');
    expect(canSwipe()).toBe(false);
  });
});

describe('editorial screens', () => {
  test('Injuries lists each absence, and Team marks the player', async () => {
    const absences = await feed.get('/availability');
    await launch();
    await openFromMore('Injuries');
    for (const { playerName } of absences.slice(0, 2)) expect(screen.getByText(playerName)).toBeOnTheScreen();
    await open('Team', { id: absences[0].teamId });
    expect(button(new RegExp(`${absences[0].playerName}, (Out|Doubtful)$`))).toBeOnTheScreen();
  });

  test('an absence shows its status and the expected return match', async () => {
    rewriteAnswers(/^\/availability$/, ([absence]) => [
      { ...absence, status: 'DOUBTFUL', expectedReturnMatchId: 'm53' },
    ]);
    await launch();
    await openFromMore('Injuries');
    expect(screen.getByTestId('absence')).toHaveTextContent(
      /Expected back: Czech Republic vs Mexico, 24 Jun.*Doubtful/,
    );
  });

  test('Transfers lists each move', async () => {
    const [{ fromClub, toClub }] = await feed.get('/transfers');
    await launch();
    await openFromMore('Transfers');
    expect(screen.getAllByTestId('transfer')[0]).toHaveTextContent(
      new RegExp(`From ${fromClub} to ${toClub}`),
    );
  });

  test('an article reads offline and is shared as a text file with a plain name', async () => {
    rewriteAnswers(/^\/articles$/, ([article]) => [
      {
        ...article,
        id: '../ñ/x',
        title: 'Headline',
        author: 'Sports desk',
        bodyMarkdown: 'A **bold** move.',
      },
    ]);
    await launch();
    await goOffline();
    await restart();
    await tapTab('News');
    await tap(/^Headline, .* ago/);
    expect(screen.getByText('bold')).toBeOnTheScreen();
    await tap('Share article');
    expect(files.shared).toEqual([
      {
        uri: 'file:///cache/outgoing/-x.txt',
        mimeType: 'text/plain',
        text: 'Headline\nBy Sports desk · 24 June 2026\n\nA **bold** move.',
      },
    ]);
  });

  test('an article that is no longer listed is fetched by its id', async () => {
    const [{ id, title }] = await feed.get('/articles');
    rewriteAnswers(/^\/articles$/, (articles) => articles.slice(1));
    await launch();
    await open('Article', { id });
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test.each([
    ['News', '/articles', 'No articles yet'],
    ['Injuries', '/availability', 'No absences reported'],
    ['Transfers', '/transfers', 'No transfer news yet'],
  ])('%s has loading, error, empty and offline states', async (name, path, emptyText) => {
    let deliver;
    network.meddle = (asked) => (asked === path ? new Promise((resolve) => (deliver = resolve)) : undefined);
    await launch();
    await open(name);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await perform(() => deliver({ status: 500 }));
    await tap('Try again');
    await perform(() => deliver({ status: 200, headers: {}, body: '[]' }));
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
    await goOffline();
    expect(screen.getByText('Offline – updated 18:38')).toBeOnTheScreen();
  });
});

describe('language', () => {
  test('follows the phone until Settings overrides it', async () => {
    system.locale = 'es-VE';
    await launch();
    expect(button(/^Escocia 0–1 Brasil/)).toBeOnTheScreen();
    await open('Settings');
    await tap('Idioma, Sistema');
    await tap('English', 'radio');
    await restart();
    await tapTab('Fixtures');
    expect(screen.getByText(/^Today · Wednesday/)).toBeOnTheScreen();
  });

  test.each([
    ['es-VE', 2],
    ['fr-FR@euro', 1],
  ])(
    'on a %s phone at text size %i, no screen asks for a missing string or has a control with no label',
    async (locale, fontScale) => {
      const missing = [];
      i18n.options.saveMissing = true;
      i18n.options.missingKeyHandler = (languages, namespace, key) => missing.push(key);
      system.locale = locale;
      setScreen({ fontScale });
      await launch();
      await visitEveryScreen(() => {
        for (const control of screen.queryAllByRole(/button|tab|switch|checkbox/))
          expect([currentRoute().name, labelOf(control)]).toEqual([
            expect.anything(),
            expect.stringMatching(/\S/),
          ]);
      });
      expect(missing).toEqual([]);
    },
  );
});
