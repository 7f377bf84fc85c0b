// The desk's forms as an editor fills them in, by their Spanish labels. Each step ends when the desk confirms.
import { expect } from '@playwright/test';

export const formOf = (page) => page.locator('.editorial form');
export const fieldOf = (page, label) => formOf(page).getByLabel(label, { exact: true });
export const tap = (page, name) => page.locator('.editorial').getByRole('button', { name }).first().tap();

/** From anywhere on the desk to a kind's list, or to its form if it has no list. */
export async function openKind(page, title) {
  await page.getByRole('button', { name: 'Redacción', exact: true }).tap();
  const menu = page.getByRole('navigation', { name: '¿Qué quieres publicar?' });
  await expect(page.locator('.editorial .card').first()).toBeVisible();
  while (!(await menu.isVisible())) await tap(page, 'Volver');
  await menu.getByRole('button', { name: new RegExp(`^${title}`) }).tap();
}

/** By label: text is typed, `{ pick }` is the start of an option's label, `{ photo }` a JPEG, and `true` a tick. */
export async function fillIn(page, values) {
  for (const [label, value] of Object.entries(values)) {
    const field = fieldOf(page, label);
    if (value === true) await field.check();
    else if (value.photo) {
      await field.setInputFiles({ name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer: value.photo });
      await expect(formOf(page).getByRole('img', { name: 'La foto elegida' })).toBeVisible();
    } else if (value.pick) {
      const option = field.locator('option', { hasText: value.pick }).first();
      await field.selectOption(await option.getAttribute('value'));
    } else await field.fill(value);
  }
}

export async function save(page) {
  await tap(page, 'Guardar');
  await expect(page.locator('.editorial').getByRole('status')).toHaveText(/^(Publicado|Programado)/);
}

/** `taps` lead from the kind to its form: 'Nueva noticia', or a record's name in the list. */
async function publish(page, title, taps, values) {
  await openKind(page, title);
  for (const name of taps) await tap(page, name);
  await fillIn(page, values);
  await save(page);
}

export const addArticle = (page, values) => publish(page, 'Noticias', ['Nueva noticia'], values);
export const correctArticle = (page, title, values) => publish(page, 'Noticias', [title], values);
export const addAbsence = (page, values) => publish(page, 'Bajas y dudas', ['Nueva baja o duda'], values);
export const addTransfer = (page, values) => publish(page, 'Fichajes', ['Nuevo fichaje'], values);
export const setJackpot = (page, values) => publish(page, 'Pote', [], values);
export const setPublisher = (page, values) => publish(page, 'El periódico', [], values);
export const replacePlayer = (page, values) => publish(page, 'Plantillas', [], values);

export async function withdraw(page, title, name) {
  await openKind(page, title);
  await tap(page, name);
  await tap(page, 'Retirar de la app');
  await tap(page, 'Sí, retirar');
  await expect(page.locator('.editorial').getByRole('status')).toHaveText(/^Retirado de la app/);
}
