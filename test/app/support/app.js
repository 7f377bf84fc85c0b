// Drives the whole app as a fan does.
import { fireEvent, render, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import App from '../../../App';
import { navigationRef } from '../../../src/navigation';
import { SECOND } from '../../../src/time';
import { network, setOnline } from './native/network';
import { setAppState, system } from './native/system';
import { NOT_FOUND, withoutStream } from './standIn';
import { advance, pass, perform, settle } from './time';

export { pass, perform, requestsDuring, settle, timesOf } from './time';

export async function launch() {
  system.isSplashUp = true;
  render(<App />);
  await settle();
}

export async function quit() {
  screen.unmount();
  await settle();
}

/** Closes the app, runs `meanwhile`, and opens it again. */
export async function restart(meanwhile) {
  await quit();
  await meanwhile?.();
  await launch();
}

export const goOffline = () => perform(() => setOnline(false));
export const goOnline = () => perform(() => setOnline(true));
export const leaveApp = () => perform(() => setAppState('background'));
export const returnToApp = () => perform(() => setAppState('active'));

export const press = (element) => perform(() => fireEvent.press(element));

/** A search by role weighs every control on the screen, so a control that has a label is found by that. */
function control(role, name) {
  const hasRole = ({ props }) =>
    (props.role ?? props.accessibilityRole) === role && props.accessible !== false;
  const labelled = screen.queryAllByLabelText(name).filter(hasRole);
  return labelled.length === 1 ? labelled[0] : screen.getByRole(role, { name });
}

export const button = (name) => control('button', name);
export const tap = (name, role = 'button') => press(control(role, name));
export const tapTab = (name) => tap(name, 'tab');

export async function back() {
  await tap('Back');
  await pass(SECOND);
}

export async function openFromMore(name) {
  await tapTab('More');
  await tap(new RegExp(`^${name},`));
}

export const open = (name, params) => perform(() => navigationRef.navigate(name, params));

/** Launches the app, and turns on these switches in Settings. */
export async function launchWith(...switches) {
  await launch();
  await open('Settings');
  for (const name of switches) await tap(name, 'switch');
  await back();
}

export const currentRoute = () => navigationRef.getCurrentRoute();

export const inside = (testId) => within(screen.getByTestId(testId));

export const labelOf = (element) => element.props['aria-label'] ?? element.props.accessibilityLabel;

export const idsOf = (kind) =>
  screen
    .queryAllByTestId(new RegExp(`^${kind}-m\\d+$`))
    .map((row) => row.props.testID.slice(kind.length + 1));

export function pullToRefresh() {
  const [refreshControl] = inside(`screen-${currentRoute().name}`).UNSAFE_getAllByType(RefreshControl);
  return perform(() => refreshControl.props.onRefresh());
}

/** A list draws only what would be on screen, so this gives it a screen tall enough for all of it. */
export async function showWholeList(testId) {
  const list = screen.getByTestId(testId);
  const size = { width: 320, height: 100_000 };
  await perform(() => {
    fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
    fireEvent(list, 'contentSizeChange', size.width, size.height);
    fireEvent.scroll(list, {
      nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
    });
  });
  // A batch of rows is drawn every 50 ms, until there are no more.
  for (let drawn, quiet = 0; quiet < 3;) {
    await advance(60);
    const count = screen.getByTestId(testId).findAll((node) => typeof node.type === 'string').length;
    [drawn, quiet] = [count, count === drawn ? quiet + 1 : 0];
  }
}

/** The ids of the rows of a kind that were drawn again during `action`. A redraw gives a view new props. */
export async function redrawnBy(kind, action) {
  const propsById = () => new Map(idsOf(kind).map((id) => [id, screen.getByTestId(`${kind}-${id}`).props]));
  const before = propsById();
  await action();
  return [...propsById()].filter(([id, props]) => before.get(id) !== props).map(([id]) => id);
}

/** Changes the JSON of every 200 to a path that `pattern` matches. There is then no stream. */
export function rewriteAnswers(pattern, rewrite) {
  withoutStream();
  const { transport } = network;
  network.transport = async (path, headers) => {
    // The whole articles can be changed only on a feed that has no headlines.
    if (path === '/headlines' && pattern.test('/articles') && !pattern.test(path)) return NOT_FOUND;
    if (!pattern.test(path)) return transport(path, headers);
    const answer = await transport(path, {});
    const { etag, 'content-length': length, ...otherHeaders } = answer.headers;
    return { ...answer, headers: otherHeaders, body: JSON.stringify(rewrite(JSON.parse(answer.body), path)) };
  };
  return () => (network.transport = transport);
}

/** Enters and saves a score on Pool Entry, which it leaves open. The match must have no prediction yet. */
export async function predict(id, home, away) {
  await open('PoolEntry', { id });
  if (home + away === 0) await press(screen.getAllByLabelText(/^One goal fewer/)[0]);
  for (const [side, goals] of [home, away].entries()) {
    for (let goal = 0; goal < goals; goal += 1) await press(screen.getAllByLabelText(/^One goal more/)[side]);
  }
  await tap(/^Save /);
}
