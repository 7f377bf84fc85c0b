// What the page needs of each input's rules, taken from the schemas that check a save.
import { KINDS } from '../../server/content/kinds.js';
import { FORMS } from './forms.js';
import { replacementSchema } from './squads.js';

const rulesOf = (shape, filledIn = {}) =>
  Object.fromEntries(
    Object.entries(shape).map(([name, schema]) => [
      name,
      {
        isRequired: !(name in filledIn) && !schema.safeParse(undefined).success,
        options: schema.meta()?.words,
      },
    ]),
  );

const formRules = ([kind, { hasBody, filledIn }]) => [
  kind,
  {
    ...rulesOf(KINDS[kind].shape, filledIn({}, { changes: {}, teams: [] })),
    ...(hasBody && { body: { isRequired: true } }),
  },
];

/** By kind and field: whether it `isRequired`, and its `options` if it is a choice. */
export const RULES = {
  ...Object.fromEntries(Object.entries(FORMS).map(formRules)),
  teams: rulesOf(replacementSchema.shape),
};
