// The running store with alerts turned on, for tests in which no screen matters.
import { changeAlerts } from '../../../src/redux/alerts';
import { settingsChanged } from '../../../src/redux/settings';
import { SECOND } from '../../../src/time';
import { pass, perform } from './app';
import { openPhone } from './store';

let phone;

export async function closePhone() {
  await perform(() => phone?.close());
  phone = undefined;
}

afterEach(closePhone);

export const changeSettings = (settings) =>
  perform(() => phone.dispatch(changeAlerts(settingsChanged(settings))));

/** Starts the store on what the phone has stored, and changes these settings. */
export async function startPhone(settings = {}) {
  phone = await openPhone();
  phone.start();
  await pass(SECOND);
  await changeSettings(settings);
  return phone;
}

export async function restartPhone(meanwhile) {
  await closePhone();
  await meanwhile?.();
  return startPhone();
}
