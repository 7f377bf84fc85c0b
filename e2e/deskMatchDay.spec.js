import { clientOf } from '../desk/test/desk.js';
import { startCommand } from '../server/test/feedProcess.js';
import { button, goBack, labelsOf, screen } from './support/app.js';
import {
  addGroupResults,
  cardOf,
  editByHand,
  LAPTOP,
  noonZone,
  rehearsalAt,
  startDeskOn,
  tap,
} from './support/desk.js';
import { expect, test } from './support/test.js';

// Germany and Paraguay meet in m74, and the Netherlands and Morocco in m75. The files name only their slots.
test('on the real clock, an editor covers two matches at once while a fan follows each step', async ({
  newPhone,
  during,
}) => {
  test.slow();
  const folder = await rehearsalAt('m74');
  addGroupResults(folder);
  editByHand(folder, 'matches/m75.yaml', /kickoffUtc: .*/, `kickoffUtc: ${new Date().toISOString()}`);
  const [feed, desk] = await Promise.all([
    during(startCommand('start', '--live', '--content', folder)),
    during(startDeskOn(folder)),
  ]);
  const [fan, editor] = [await newPhone({ timezoneId: noonZone() }), await newPhone(LAPTOP)];
  await Promise.all([fan.goto(feed.url), editor.goto(desk.url)]);

  const [germany, morocco] = [cardOf(editor, 'm74'), cardOf(editor, 'm75')];
  const fanRow = (id) => screen(fan, 'Live').getByTestId(`match-${id}`);
  const fanSees = (id, label, options) => expect(fanRow(id)).toHaveAttribute('aria-label', label, options);
  const fanMatch = screen(fan, 'Match');

  await test.step('one tap starts each match, and its minute runs by itself', async () => {
    await fanSees('m74', /^Germany vs Paraguay, (Not started|Awaiting kickoff)/);
    await tap(germany, 'Start first half');
    await tap(morocco, 'Start first half');
    await fanSees('m74', /^Germany 0–0 Paraguay, \d′/);
    await fanSees('m75', /^Netherlands 0–0 Morocco, \d′/);
    const [left, right] = [await germany.boundingBox(), await morocco.boundingBox()];
    expect(left.y).toBe(right.y);

    // Half a minute from the next one, which the fan sees below.
    await tap(germany, 'More', 'Correct the clock');
    await germany.getByLabel('The minute now is').fill('45');
    await tap(germany, 'Set the minute');
  });

  await test.step('a goal takes two taps, its scorer follows, and it is disallowed', async () => {
    await tap(morocco, 'Goal: Morocco', 'Publish now, scorer to follow');
    await expect(morocco.getByRole('status')).toContainText(/Goal: Morocco, scorer to follow.*Saved at/);
    await fanSees('m75', /^Netherlands 0–1 Morocco/);

    await fanRow('m75').tap();
    await tap(morocco, 'Add the scorer', '2 Achraf Hakimi');
    await expect(fanMatch.getByTestId('event')).toHaveAttribute('aria-label', /Goal, Achraf Hakimi, Morocco/);
    await tap(morocco, /^Correct .* Goal: Morocco/, 'Disallow the goal');
    await expect(fanMatch.getByTestId('event')).toHaveCount(0);
    await goBack(fan);
    await fanSees('m75', /^Netherlands 0–0 Morocco/);
  });

  await test.step('a storm suspends one match while the other plays on', async () => {
    await tap(morocco, 'More', 'Suspend the match');
    await morocco.getByLabel('Note for the fans').fill('Lightning');
    await tap(morocco, 'Suspend the match');
    await fanSees('m75', /Suspended.*Lightning/);
    await fanSees('m74', /45\+\d′/, { timeout: 90_000 });
    await tap(morocco, 'Resume play');
    await fanSees('m75', /^Netherlands 0–0 Morocco, \d′/);
  });

  await test.step('one tap ends or starts each period, and full time asks first', async () => {
    await tap(germany, 'End first half');
    await tap(morocco, 'End first half');
    await fanSees('m74', /Half-time/);
    await tap(germany, 'Start second half');
    await tap(morocco, 'Start second half', 'Goal: Morocco', '10 Brahim Díaz');
    await fanSees('m75', /^Netherlands 0–1 Morocco, [45]\d′/);

    await tap(morocco, 'Full time…');
    await expect(morocco.getByRole('form')).toContainText('Netherlands 0–1 Morocco');
    expect((await feed.get('/matches/m75')).match.status).toBe('LIVE');
    await tap(morocco, 'Yes, full time');
    await fanSees('m75', /^Netherlands 0–1 Morocco, Full time/);

    await tap(germany, 'End second half', 'Start first half of extra time');
    await fanSees('m74', /9\d′/);
    await tap(germany, 'End first half of extra time', 'Start second half of extra time');
    await fanSees('m74', /10\d′/);
    await tap(germany, 'End second half of extra time', 'Start shoot-out');
    await fanSees('m74', /Penalties/);
  });

  await test.step('a shoot-out goes kick by kick, and its winner goes through', async () => {
    await fanRow('m74').tap();
    for (const [round, taker] of ['7 Kai Havertz', 'Publish now, taker to follow', /^10 /].entries()) {
      await tap(germany, 'Missed: Germany', taker);
      await expect(fanMatch.getByTestId('kick')).toHaveCount(round * 2 + 1);
      await expect(button(germany, 'Full time…')).toHaveCount(0);
      await tap(germany, 'Scored: Paraguay', 'Publish now, taker to follow');
      await expect(fanMatch.getByTestId('match-header')).toContainText(`0–0 (0–${round + 1} p)`);
    }
    expect((await labelsOf(fanMatch.getByTestId('kick'))).at(-1)).toMatch(/^Missed, Kai Havertz, Germany/);
    await tap(germany, 'Full time…', 'Yes, full time');
    await expect(fanMatch.getByTestId('match-header')).toContainText('Paraguay win on penalties');
    expect((await feed.get('/matches/m89')).match.homeTeamId).toBe('par');
    // Nobody covered the two matches that kicked off before these.
    const { faults } = await clientOf(desk.url).board();
    expect(faults.map(({ id, code }) => `${id} ${code}`)).toEqual([
      'm73 kickoffOverdue',
      'm76 kickoffOverdue',
    ]);
  });
});
