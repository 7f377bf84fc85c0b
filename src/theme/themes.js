import { rolesFor } from './roles';

/** The thumb-sized minimum for anything that can be tapped. */
export const TARGET = 48;
export const GUTTER = 12;
export const RADIUS = 10;

export const themes = {
  light: { dark: false, roles: rolesFor(false) },
  dark: { dark: true, roles: rolesFor(true) },
};
