// A feed whose articles and pictures the test writes, with the real feed behind it for everything else.
import { headlineSchema } from '../../../contract';
import { network } from './native/network';
import { NOT_FOUND, withoutStream } from './standIn';

const LISTED = 50;
const json = (body) => ({ status: 200, headers: {}, body: JSON.stringify(body) });

export const story = (number, fields) => ({
  id: `s${number}`,
  title: `Story ${number}`,
  author: 'Sports desk',
  category: 'Report',
  publishedAt: '2026-06-24T20:00:00Z',
  imageUrl: `/pictures/full-${number}.webp`,
  thumbnailUrl: `/pictures/small-${number}.webp`,
  bodyMarkdown: `Text of ${number}.`,
  important: false,
  revision: 'first',
  ...fields,
});

export const stories = (count, fields) => Array.from({ length: count }, (_, number) => story(number, fields));

/** Returns the newsroom, whose `articles`, newest first, the test may change at any time. */
export function openNewsroom(articles, { pictureBytes = 1000, hasHeadlines = true } = {}) {
  const newsroom = { articles };
  withoutStream();
  const { transport } = network;
  network.transport = async (path, headers) => {
    const [, route, id] = path.split('/');
    const listed = newsroom.articles.slice(0, LISTED);
    if (route === 'headlines')
      return hasHeadlines ? json(listed.map((one) => headlineSchema.parse(one))) : NOT_FOUND;
    if (route === 'pictures') {
      const sent = { 'content-type': 'image/webp', 'content-length': String(pictureBytes) };
      return { status: 200, headers: sent, body: Buffer.alloc(pictureBytes, id) };
    }
    if (route !== 'articles') return transport(path, headers);
    const found = id ? newsroom.articles.find((article) => article.id === decodeURIComponent(id)) : listed;
    return found ? json(found) : NOT_FOUND;
  };
  return newsroom;
}
