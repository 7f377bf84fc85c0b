import { fireEvent, screen, within } from '@testing-library/react-native';
import { SECOND } from '../../src/time';
import {
  back,
  goOffline,
  goOnline,
  inside,
  launch,
  open,
  pass,
  perform,
  press,
  pullToRefresh,
  requestsDuring,
  restart,
  tap,
  tapTab,
} from './support/app';
import { files, filesIn } from './support/native/files';
import { network } from './support/native/network';
import { storage } from './support/native/storage';
import { system } from './support/native/system';
import { openNewsroom, stories, story } from './support/newsroom';
import { feed, NOT_FOUND, withoutStream, withStandIn } from './support/standIn';

withStandIn();

const bodiesAmong = (paths) => paths.filter((path) => path.startsWith('/articles'));
const article = () => inside('screen-Article');
const expectText = (text) => expect(article().getByText(text)).toBeOnTheScreen();

const read = (id) => open('Article', { id });

async function refreshNews() {
  await tapTab('News');
  await pullToRefresh();
}

async function readBody(bodyMarkdown) {
  openNewsroom([story(0, { bodyMarkdown, imageUrl: null, thumbnailUrl: null })]);
  await launch();
  await read('s0');
}

describe('bodies', () => {
  test('every article of the real feed reads offline after a restart, and only its own file is read', async () => {
    const articles = await feed.get('/articles');
    await launch();
    await goOffline();
    files.log = [];
    await restart();
    expect(files.log).toEqual([]);
    await read('inauguracion');
    expectText('Tres tarjetas rojas');
    expect(files.log).toHaveLength(1);
    expect(filesIn('articles')).toHaveLength(articles.length);
  });

  test('a new or corrected article costs that article, and one write', async () => {
    const newsroom = openNewsroom(stories(50, { imageUrl: null, thumbnailUrl: null }));
    await launch();
    files.log = [];
    newsroom.articles.unshift(story(99, { imageUrl: null, thumbnailUrl: null }));
    Object.assign(newsroom.articles[8], { revision: 'second', bodyMarkdown: 'Corrected.' });
    expect(bodiesAmong(await requestsDuring(refreshNews))).toEqual(['/articles/s99', '/articles/s7']);
    expect(files.log).toHaveLength(2);
    expect(filesIn('articles')).toHaveLength(50);
    expect(bodiesAmong(await requestsDuring(restart))).toEqual([]);
    await read('s7');
    expectText('Corrected.');
  });

  test('they come in the list’s order, whichever the fan is waiting for', async () => {
    openNewsroom(stories(10));
    const held = [];
    network.meddle = (path) =>
      path.startsWith('/articles/') ? new Promise((go) => held.push(go)) : undefined;
    const paths = await requestsDuring(async () => {
      await launch();
      await read('s9');
      expectText('Story 9');
      expect(article().getByLabelText('Loading')).toBeOnTheScreen();
      while (held.length > 0) await perform(held.shift());
    });
    expect(bodiesAmong(paths)).toEqual(stories(10).map(({ id }) => `/articles/${id}`));
    expectText('Text of 9.');
  });

  test('3 MB of them take nothing from AsyncStorage, and the last reads offline', async () => {
    openNewsroom(stories(50, { bodyMarkdown: 'ñandú '.repeat(10_000) }));
    await launch();
    await goOffline();
    await restart();
    expect([...storage.items.values()].join('')).not.toContain('ñandú');
    await read('s49');
    expectText(/^ñandú ñandú/);
  });

  test('an open article follows a correction, and not a shared cache’s older copy', async () => {
    const newsroom = openNewsroom(stories(1));
    await launch();
    await read('s0');
    const older = JSON.stringify(story(0));
    newsroom.articles = [story(0, { revision: 'second', bodyMarkdown: 'Corrected.' })];
    network.meddle = (path, answer) => (path === '/articles/s0' ? { ...answer, body: older } : undefined);
    await pullToRefresh();
    expectText('Text of 0.');
    network.meddle = () => {};
    await pass(3 * SECOND);
    expectText('Corrected.');
  });

  test('one that keeps failing holds up no other, and says so until it arrives', async () => {
    openNewsroom(stories(10));
    network.meddle = (path) => (path === '/articles/s0' ? { ...NOT_FOUND, status: 500 } : undefined);
    await launch();
    await pass(10 * SECOND);
    expect(filesIn('articles')).toHaveLength(9);
    await read('s0');
    expectText('The newspaper is not answering');
    network.meddle = () => {};
    await tap('Try again');
    expectText('Text of 0.');
  });

  test('on a full disk they are readable, asked for once, and not counted as stored', async () => {
    openNewsroom(stories(3));
    files.isCutShort = () => true;
    await launch();
    expect(bodiesAmong(await requestsDuring(refreshNews))).toEqual([]);
    await read('s2');
    expectText('Text of 2.');
    await open('Privacy');
    expect(screen.getByLabelText('Articles: 0')).toBeOnTheScreen();
  });

  test('one whose file has gone is fetched again', async () => {
    openNewsroom(stories(1));
    await launch();
    files.byUri.delete(filesIn('articles')[0]);
    await read('s0');
    expectText('Text of 0.');
  });

  test('a feed without /headlines gives them in its list', async () => {
    openNewsroom(stories(3), { hasHeadlines: false });
    expect(bodiesAmong(await requestsDuring(launch))).toEqual(['/articles']);
    await goOffline();
    await restart();
    await read('s2');
    expectText('Text of 2.');
    await open('Privacy');
    expect(screen.getByLabelText('Articles: 3')).toBeOnTheScreen();
  });
});

describe('a withdrawn article', () => {
  async function expectWithdrawn(id) {
    await read(id);
    expectText('This article was withdrawn');
    expect(article().queryByText('Try again')).toBeNull();
    await goOffline();
    await restart();
    await read(id);
    expect(article().queryByText(/^(Text of|Corrected|Story)/)).toBeNull();
  }

  test('that was fetched by itself says so, and offers no retry', async () => {
    const newsroom = openNewsroom(stories(51));
    await launch();
    await read('s50');
    expectText('Text of 50.');
    await back();
    newsroom.articles.pop();
    await expectWithdrawn('s50');
  });

  test('does not go back to the text that was fetched before it was listed', async () => {
    const newsroom = openNewsroom(stories(51));
    await launch();
    await read('s50');
    await back();
    newsroom.articles = [story(0), story(50, { revision: 'second', bodyMarkdown: 'Corrected.' })];
    await refreshNews();
    newsroom.articles.pop();
    await refreshNews();
    await goOffline();
    await read('s50');
    expect(article().queryByText(/^(Text of|Corrected)/)).toBeNull();
    await back();
    await goOnline();
    await expectWithdrawn('s50');
    expect(filesIn('articles')).toHaveLength(1);
  });

  test('goes from the screen that shows it', async () => {
    const newsroom = openNewsroom(stories(2));
    await launch();
    await read('s1');
    newsroom.articles.pop();
    await pullToRefresh();
    expectText('This article was withdrawn');
  });

  test('that a lagging list still names loses its older text', async () => {
    const newsroom = openNewsroom(stories(2));
    await launch();
    newsroom.articles[1].revision = 'second';
    network.meddle = (path) => (path === '/articles/s1' ? NOT_FOUND : undefined);
    await refreshNews();
    await read('s1');
    expectText('This article was withdrawn');
    expect(filesIn('articles')).toHaveLength(1);
  });
});

describe('a body', () => {
  test('keeps its signs as typed', async () => {
    const typed = 'Messi (c) -- "dos goles"... (r) (tm) +-';
    await readBody(typed);
    expectText(typed);
  });

  test.each([
    ['*de antología*', 'BarlowItalic'],
    ['***de antología***', 'BarlowSemiBoldItalic'],
    ['## *de antología*', 'BarlowSemiBoldItalic'],
  ])('gives %s an italic face of its own', async (typed, fontFamily) => {
    await readBody(typed);
    expect(article().getByText('de antología')).toHaveStyle({ fontFamily, fontStyle: 'normal' });
  });

  test('shows an indented paragraph as a paragraph', async () => {
    await readBody('\tUn **golazo**.\n\n    Y *otro*.');
    expect(article().getByText('golazo')).toHaveStyle({ fontFamily: 'BarlowSemiBold' });
    expect(article().getByText('otro')).toHaveStyle({ fontFamily: 'BarlowItalic' });
  });

  test('gives a picture its own proportions', async () => {
    await readBody('![La copa](/pictures/tall.webp)');
    const picture = () => article().getByLabelText('La copa');
    await perform(() =>
      fireEvent(picture(), 'load', { nativeEvent: { source: { width: 900, height: 1400 } } }),
    );
    expect(picture()).toHaveStyle({ width: '100%', aspectRatio: 900 / 1400 });
  });

  test('opens HTTPS links, and shows any other as plain text', async () => {
    const others = {
      plain: 'http://paper.example',
      mail: 'mailto:a@paper.example',
      near: '/otra',
      bare: 'https:',
    };
    const links = Object.entries({ safe: 'https://paper.example/a', ...others });
    await readBody(
      `${links.map(([words, to]) => `[${words}](${to})`).join('\n\n')}\n\n<http://paper.example/b>`,
    );
    expect(within(article().getByRole('link')).getByText('safe')).toHaveStyle({
      textDecorationLine: 'underline',
    });
    for (const words of [...Object.keys(others), 'http://paper.example/b']) {
      expect(article().getByText(words)).not.toHaveStyle({ textDecorationLine: 'underline' });
      await press(article().getByText(words));
    }
    await press(article().getByText('safe'));
    expect(system.opened).toEqual(['https://paper.example/a']);
  });
});

test('a shared article is readable text with the newspaper’s name, in a file with a plain name', async () => {
  const bodyMarkdown = [
    'A **bold** move, says [the coach](https://paper.example/a) in [a note](/nota).',
    'Asistieron ~~80.000~~ 68.239 ~~[o más](https://paper.example/c)~~.',
    '![A chart](/pictures/chart.webp)',
    '## The table',
    '| Team | Pts |\n| --- | --- |\n| Brazil | 7 |',
    '1. First\n   - *inner*\n2. Second',
    '> See <https://paper.example/b>',
  ].join('\n\n');
  openNewsroom([story(0, { id: '../ñ/x', bodyMarkdown })]);
  await launch();
  await read('../ñ/x');
  await tap('Share article');
  const text = [
    'Story 0\nBy Sports desk · 24 June 2026',
    'A bold move, says the coach (https://paper.example/a) in a note.',
    'Asistieron 68.239.',
    'The table',
    'Team · Pts\nBrazil · 7',
    '1. First\n  • inner\n2. Second',
    'See https://paper.example/b',
    'Diario de Ejemplo · https://example.com',
  ].join('\n\n');
  expect(files.shared).toEqual([{ uri: 'file:///cache/outgoing/-x.txt', mimeType: 'text/plain', text }]);
});

test('an article with no picture has no box in the list, and one whose picture fails has', async () => {
  openNewsroom([story(0, { imageUrl: null, thumbnailUrl: null }), story(1)]);
  network.meddle = (path) => (path.startsWith('/pictures/') ? NOT_FOUND : undefined);
  await launch();
  await tapTab('News');
  const boxesIn = (row) => within(row).queryAllByTestId('image-placeholder', { includeHiddenElements: true });
  expect(screen.getAllByTestId('article').map((row) => boxesIn(row).length)).toEqual([0, 1]);
});

test('More names the newspaper, offline too, unless the feed names none', async () => {
  await launch();
  await goOffline();
  await restart();
  await tapTab('More');
  expect(screen.getByTestId('publisher')).toHaveTextContent(
    /Sample.*Diario de Ejemplo.*deportes@example\.com/,
  );
  await tap('https://example.com', 'link');
  expect(system.opened).toEqual(['https://example.com']);

  withoutStream();
  network.meddle = (path) => (path === '/publisher' ? NOT_FOUND : undefined);
  await goOnline();
  expect(screen.queryByTestId('publisher')).toBeNull();
});
