// Lets the test's time pass. It loads no screen, so that a test of the store alone starts quickly.
import { act } from '@testing-library/react-native';
import { SECOND } from '../../../src/time';
import { network, networkIdle } from './native/network';

export async function advance(span) {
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

export async function perform(action) {
  await act(async () => void action());
  await settle();
}

/** The feed paths asked for during `action`. */
export async function requestsDuring(action) {
  const from = network.requests.length;
  await action();
  return network.requests.slice(from).map(({ path }) => path);
}

/** The seconds since the first request at which a path was asked for. */
export function timesOf(path) {
  const [first] = network.requests;
  return network.requests
    .filter((request) => request.path === path)
    .map(({ at }) => Math.round((at - first.at) / SECOND));
}
