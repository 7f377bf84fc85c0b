// An article's text and pictures. Most of an archive is rarely read, so bodies are kept compressed.
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { idOfFile } from './fileNames.js';

// A name may hold brackets of its own, as in “photo (1).jpg”.
const INLINE_IMAGE =
  /!\[([^\]\n]{0,500})\]\( ?<?((?:[^\n<>"()]|\([^\n()]{0,50}\)){1,2000}?)>?(?: "[^"\n]*")? ?\)/g;
const REFERENCE_IMAGE = /!\[[^\]\n]{0,500}\]\[/;

const CODE = /^(```|~~~)[^]*?^\1|`[^`\n]+`/gm;
// The address of an inline link, of a link's definition, or between angle brackets.
const LINK =
  /(?<!\\)\]\(\s*<?([^\s<>)]*)|^ {0,3}\[[^\]\n]{1,500}\]: *<?([^\s<>]+)>?(?: +["'(].*)? *$|<([a-z][a-z\d+.-]+:[^\s<>]*|[^\s<>@]+@[^\s<>@]+)>/gim;

/** A fault for each link that the app shows as plain text, since it opens `https:` alone. */
export function deadLinks(markdown) {
  const links = markdown.replace(CODE, '').replace(INLINE_IMAGE, 'picture').matchAll(LINK);
  return [...new Set([...links].map(([, ...addresses]) => addresses.join('')))]
    .filter((address) => !/^https:\/\/[^/]/i.test(address))
    .map((address) => ({ part: 'body', code: 'deadLink', values: { address: address.slice(0, 100) } }));
}

export const packBody = (markdown) => ({
  deflated: deflateRawSync(markdown).toString('latin1'),
  pictureNames: [...markdown.matchAll(INLINE_IMAGE)].map(([, , name]) => name),
  hasReferenceImage: REFERENCE_IMAGE.test(markdown),
});

/**
 * Gives a function from an article to its `record` with the feed's addresses for its pictures. A picture that
 * the feed does not hold is left out, and is among the `faults`: the story should not wait for it.
 */
export function pictureResolver({ records, ids }) {
  const pictures = new Map(records.map((picture) => [picture.id, picture]));

  function resolve(article) {
    const { image, body } = article;
    const faults = body.hasReferenceImage ? [{ part: 'body', code: 'referencePicture' }] : [];

    function pictureOf(name, place) {
      if (/^([a-z]+:|\/\/)/i.test(name)) {
        faults.push({ ...place, code: 'foreignPicture', values: { name } });
        return undefined;
      }
      const id = idOfFile(name.replaceAll('%20', ' ').replaceAll('\\', '/'));
      if (!ids.has(id)) faults.push({ ...place, code: 'unknownPicture', values: { name } });
      return pictures.get(id);
    }

    const picture = image && pictureOf(image, { field: 'image' });
    const record = {
      imageUrl: picture?.full.url,
      thumbnailUrl: picture?.thumbnail.url,
      bodyPictureUrls: body.pictureNames.map((name) => pictureOf(name, { part: 'body' })?.full.url),
      ...article,
    };
    return { record, faults };
  }

  // One saved article must not hold up the scores while 10,000 others are resolved again.
  const resolved = new WeakMap();
  return (article) => resolved.get(article) ?? resolved.set(article, resolve(article)).get(article);
}

/** The Markdown of an article whose pictures have been resolved. */
export function markdownOf({ body, bodyPictureUrls }) {
  return String(inflateRawSync(Buffer.from(body.deflated, 'latin1'))).replace(
    INLINE_IMAGE,
    (_, description, name) => {
      const url = bodyPictureUrls[body.pictureNames.indexOf(name)];
      return url ? `![${description}](${url})` : description;
    },
  );
}
