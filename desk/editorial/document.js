// An article, a team or another YAML file while a form changes it. Its comments and other fields stay.
import { Document, isMap, isScalar, Pair, Scalar, visit, YAMLMap } from 'yaml';
import { simplified } from '../../server/content/fields.js';
import { ContentError, decode, splitFrontMatter } from '../../server/content/text.js';
import { readDocument } from '../../server/content/yamlFields.js';

const LAYOUT = { lineWidth: 0, doubleQuotedAsJSON: true };

const pairIn = (map, name) =>
  isMap(map) ? map.items.find(({ key }) => simplified(String(key)) === simplified(name)) : undefined;

/** The printer adds quotes where YAML needs them. The feed needs them also for `null` and a leading sign. */
function styleOf(text) {
  if (text === 'null' || !/^[\p{L}\p{N}]/u.test(text)) return Scalar.QUOTE_DOUBLE;
  return text.includes('\n') ? Scalar.BLOCK_LITERAL : Scalar.PLAIN;
}

function setIn(map, [name, ...rest], text, place) {
  let pair = pairIn(map, name);
  if (!pair && text === '') return;
  if (!pair) map.items.splice(place, 0, (pair = new Pair(new Scalar(name))));

  if (rest.length > 0) {
    if (!isMap(pair.value)) pair.value = new YAMLMap();
    setIn(pair.value, rest, text, pair.value.items.length);
    return;
  }
  const comment = pair.value?.comment;
  // An emptied field counts as left out, and stays only to hold its comments.
  if (text === '' && !comment && !pair.key.commentBefore) map.items.splice(map.items.indexOf(pair), 1);
  else pair.value = Object.assign(new Scalar(text), { type: styleOf(text), comment });
}

function partsOf(bytes, hasBody) {
  if (!bytes) return { document: new Document(new YAMLMap(), { schema: 'failsafe' }), body: '' };
  const text = decode(bytes);
  const { frontMatter = text, body } = hasBody ? splitFrontMatter(text) : {};
  const { document } = readDocument(frontMatter);
  if (!isMap(document.contents)) throw new ContentError({ part: 'file', code: 'notAGroup' });
  return { document, body };
}

/** No `bytes` open a new file. With `hasBody`, the text under the front matter is the field `body`. */
export function openDocument(bytes, { hasBody = false } = {}) {
  const { document, body: openedBody } = partsOf(bytes, hasBody);
  let body = openedBody;
  const root = document.contents;

  return {
    get(name) {
      if (hasBody && name === 'body') return body;
      const value = pairIn(root, name)?.value;
      return isScalar(value) ? value.value : '';
    },

    /** An empty text removes the field. */
    set(path, text) {
      if (hasBody && path[0] === 'body') body = text;
      // A file's last line stays last, since it shows that the file was not cut short.
      else setIn(root, path, text, bytes ? root.items.length - 1 : root.items.length);
    },

    bytes() {
      visit(document, {
        Scalar(key, scalar) {
          // The printer leaves one space before a comment, where the feed could take it for part of the text.
          if (scalar.comment && scalar.type === Scalar.PLAIN) scalar.type = Scalar.QUOTE_DOUBLE;
        },
      });
      const yaml = document.toString({ ...LAYOUT, directives: false });
      const text = hasBody ? `---\n${yaml}---\n\n${body}\n` : yaml;
      return Buffer.from(bytes?.includes('\r\n') ? text.replaceAll('\n', '\r\n') : text);
    },
  };
}
