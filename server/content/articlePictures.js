import { idOfFile } from './kinds.js';

const INLINE_IMAGE = /!\[([^\]\n]{0,500})\]\(\s*<?([^\n<>"]{1,300}?)>?(?:\s+"[^"\n]*")?\s*\)/g;
const REFERENCE_IMAGE = /!\[[^\]\n]{0,500}\]\[/;

/**
 * The article with its pictures' names turned into the feed's addresses. A picture that the feed does not
 * hold is left out and passed to `report`: the story should not wait for it.
 */
export function withPictures({ image, bodyMarkdown, ...article }, pictures, report) {
  function urlOf(name, field) {
    if (/^([a-z]+:|\/\/)/i.test(name)) {
      report(field, `“${name}” is on another server and is left out; put the file in pictures/`);
      return undefined;
    }
    const picture = pictures.get(idOfFile(name.replaceAll('%20', ' ').replaceAll('\\', '/')));
    if (!picture) report(field, `pictures/ has no “${name}”, so it is left out`);
    return picture?.url;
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
