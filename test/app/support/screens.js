import { screen } from '@testing-library/react-native';
import { navigationRef, STACK_ROUTES } from '../../../src/navigation';
import { SECOND } from '../../../src/time';
import { currentRoute, inside, open, pass, perform, press } from './app';
import { feed } from './standIn';

const EXAMPLES = {
  Match: () => ({ id: 'm49' }),
  Team: () => ({ id: 'bra' }),
  Player: () => ({ teamId: 'bra', id: 'bra-7' }),
  Article: async () => ({ id: (await feed.get('/articles'))[0].id }),
  PoolEntry: () => ({ id: 'm53' }),
};

/** Opens every screen that the navigators know, and each of its segments, calling `look(name)` on each. */
export async function visitEveryScreen(look) {
  const root = navigationRef.getRootState();
  const stacked = root.routeNames.filter((name) => name !== 'Tabs');
  for (const name of [...root.routes[0].state.routeNames, ...stacked]) {
    // A new screen that takes a parameter fails here until it has an example.
    await open(name, STACK_ROUTES[name]?.includes(':') ? await EXAMPLES[name]() : undefined);
    expect(currentRoute().name).toBe(name);
    await look(name);
    const segmentCount = inside(`screen-${name}`).queryAllByRole('tab').length;
    for (let index = 1; index < segmentCount; index += 1) {
      await press(screen.getAllByRole('tab')[index]);
      await look(name);
    }
    if (stacked.includes(name)) await perform(() => navigationRef.goBack()).then(() => pass(SECOND));
  }
}
