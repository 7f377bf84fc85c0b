import { idOfFile } from './kinds.js';

// A name may hold brackets of its own, as in “photo (1).jpg”.
const INLINE_IMAGE = /!\[([^\]\n]{0,500})\]\( ?<?((?:[^\n<>"()]|\([^\n()]{0,50}\)){1,2000}?)>?(?: "[^"\n]*")? ?\)/g;
const REFERENCE_IMAGE = /!\[[^\]\n]{0,500}\]\[/;

/**
 * The article with its pictures' names turned into the feed's addresses. A picture that the feed does not
 * hold is left out and passed to `report`: the story should not wait for it.
 */
export function withPictures({ image, bodyMarkdown, ...article }, { records, ids }, report) {
  function urlOf(name, field) {
    if (/^([a-z]+:|\/\/)/i.test(name)) {
      report(field, `“${name}” is on another server and is left out; put the file in pictures/`);
      return undefined;
    }
    const id = idOfFile(name.replaceAll('%20', ' ').replaceAll('\\', '/'));
    if (!ids.pictures.has(id)) report(field, `pictures/ has no “${name}”, so it is left out`);
    return records.pictures.get(id)?.url;
  }

  if (REFERENCE_IMAGE.test(bodyMarkdown)) report('body', 'write a picture as ![description](name of file)');
  return {
    ...article,
    imageUrl: image && urlOf(image, 'image'),
    bodyMarkdown: bodyMarkdown.replace(INLINE_IMAGE, (_, description, name) => {
      const url = urlOf(name, 'body');
      return url ? `![${description}](${url})` : description;
    }),
  };
}
