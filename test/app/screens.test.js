import { screen } from '@testing-library/react-native';
import {
  button,
  currentRoute,
  goOffline,
  labelOf,
  launch,
  open,
  perform,
  restart,
  tap,
  tapTab,
} from './support/app';
import { network } from './support/native/network';
import { setScreen, system } from './support/native/system';
import { visitEveryScreen } from './support/screens';
import { withoutStream, withStandIn } from './support/standIn';

withStandIn();

describe('editorial screens', () => {
  test.each([
    ['News', '/headlines', 'No articles yet'],
    ['Injuries', '/availability', 'No absences reported'],
    ['Transfers', '/transfers', 'No transfer news yet'],
  ])('%s has loading, error, empty and offline states', async (name, path, emptyText) => {
    let deliver;
    withoutStream();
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

  // The set-up fails any test that asks for a missing string.
  test.each([
    ['es-VE', 2],
    ['fr-FR@euro', 1],
  ])(
    'on a %s phone at text size %i, no screen asks for a missing string or has a control with no label',
    async (locale, fontScale) => {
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
    },
  );
});
