// Keeps the present edition and its prepared answers, and replaces them together when anything changes.
import { crestUrlOf, renderCrest } from '../content/images.js';
import { answerOf, jsonAnswer } from './answer.js';
import { editionOf } from './edition.js';
import { packsOf } from './packs.js';

// Room for every route and a few hundred articles: reading the whole archive does not fill the memory.
const MOST_KEPT_ANSWERS = 600;

/** The parts of an edition that are served whole, each at `/` and its name. */
export const LISTS = [
  'matches',
  'teams',
  'standings',
  'scorers',
  'totals',
  'packs',
  'articles',
  'headlines',
  'availability',
  'transfers',
  'jackpot',
  'publisher',
];

export function createFeed({ clock, amend }) {
  let content;
  let edition;
  let answers = new Map();
  let earlierAnswers = answers;
  let packs, packedEdition;
  let pictures;
  let follower;
  const crests = new Map();

  function currentEdition(now = clock.now()) {
    if (!edition || now < edition.validFrom || now >= edition.validUntil) {
      edition = editionOf(content, { now, isReplay: clock.isReplay(), amend });
      earlierAnswers = answers;
      answers = new Map();
      follower?.(now);
    }
    return edition;
  }

  function currentPacks() {
    if (packedEdition !== edition) [packs, packedEdition] = [packsOf(edition, packs), edition];
    return packs;
  }

  /** The answer for one part of the edition, such as `('match', 'm74')`, or undefined if there is none. */
  function answer(now, part, id) {
    currentEdition(now);
    if (part === 'packs') return currentPacks().index;
    if (part === 'pack') return currentPacks().byId.get(id);
    const key = id === undefined ? part : `${part}/${id}`;
    const prepared = answers.get(key);
    if (prepared) return prepared;

    const document = edition[part](id);
    if (!document) return undefined;
    const fresh = jsonAnswer(document);
    const earlier = earlierAnswers.get(key);
    // What a change left as it was keeps its compressed bytes.
    const current = earlier?.etag === fresh.etag ? earlier : fresh;
    if (part !== 'article' || answers.size < MOST_KEPT_ANSWERS) answers.set(key, current);
    return current;
  }

  function crest(url) {
    if (!crests.has(url)) {
      const team = content.teams.find((candidate) => crestUrlOf(candidate) === url);
      if (!team) return undefined;
      crests.set(
        url,
        renderCrest(team.flag).then((bytes) => answerOf(bytes, 'image/png')),
      );
    }
    return crests.get(url);
  }

  function picture(url) {
    pictures ??= new Map(content.pictures.map((image) => [image.url, answerOf(image.bytes, 'image/webp')]));
    return pictures.get(url);
  }

  function invalidate() {
    edition = undefined;
    if (follower) currentEdition();
  }

  /** `onEdition(now)` hears of each new edition, before any poll is answered from it. */
  function follow(onEdition) {
    follower = onEdition;
  }

  function publish(newContent) {
    if (newContent.pictures !== content?.pictures) pictures = undefined;
    content = newContent;
    invalidate();
  }

  return { currentEdition, answer, crest, picture, invalidate, publish, follow };
}
