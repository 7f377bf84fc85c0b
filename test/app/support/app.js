// Drives the whole app as a fan does.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import App from '../../../App';
import { navigationRef } from '../../../src/navigation';
import { SECOND } from '../../../src/time';
import { network, networkIdle, setOnline } from './native/network';
import { setAppState, system } from './native/system';
import { NOT_FOUND, withoutStream } from './standIn';

async function advance(span) {
  await act(async () => {
    jest.advanceTimersByTime(span);
    await networkIdle();
  });
}

/** Lets requests, storage and short animations finish. */
export async function settle() {
  for (const span of [0, 20, 20, 60]) await advance(span);
}

/** Lets time pass a second at a time, so that each answer arrives before its request would time out. */
export async function pass(span, step = SECOND) {
  for (let left = span; left > 0; left -= step) await advance(Math.min(left, step));
  await settle();
}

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

export async function perform(action) {
  await act(async () => void action());
  await settle();
}

export const goOffline = () => perform(() => setOnline(false));
export const goOnline = () => perform(() => setOnline(true));
export const leaveApp = () => perform(() => setAppState('background'));
export const returnToApp = () => perform(() => setAppState('active'));

export const press = (element) => perform(() => fireEvent.press(element));
export const button = (name) => screen.getByRole('button', { name });
export const tap = (name, role = 'button') => press(screen.getByRole(role, { name }));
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
  const control = inside(`screen-${currentRoute().name}`).UNSAFE_getAllByType(RefreshControl)[0];
  return perform(() => control.props.onRefresh());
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
  for (let batch = 0; batch < 60; batch += 1) await advance(60);
}

/** The ids of the rows of a kind that were drawn again during `action`. A redraw gives a view new props. */
export async function redrawnBy(kind, action) {
  const propsById = () => new Map(idsOf(kind).map((id) => [id, screen.getByTestId(`${kind}-${id}`).props]));
  const before = propsById();
  await action();
  return [...propsById()].filter(([id, props]) => before.get(id) !== props).map(([id]) => id);
}

/** The feed paths asked for during `action`. */
export async function requestsDuring(action) {
  const from = network.requests.length;
  await action();
  return network.requests.slice(from).map(({ path }) => path);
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
  if (home + away === 0) await press(screen.getAllByRole('button', { name: /^One goal fewer/ })[0]);
  for (const [side, goals] of [home, away].entries()) {
    for (let goal = 0; goal < goals; goal += 1)
      await press(screen.getAllByRole('button', { name: /^One goal more/ })[side]);
  }
  await tap(/^Save /);
}
