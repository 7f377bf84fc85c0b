// Writes a prepared answer straight to the socket: this is the whole cost of a request.

const REMEMBERED_HEADERS = 64;
const acceptedByHeader = new Map();

/** The encodings that an Accept-Encoding header allows. Clients send only a few distinct ones. */
function acceptedEncodings(header = '') {
  if (!acceptedByHeader.has(header)) {
    if (acceptedByHeader.size >= REMEMBERED_HEADERS) acceptedByHeader.clear();
    const offers = header.toLowerCase().replaceAll(' ', '').split(',');
    const accepted = offers
      .filter((offer) => !/;q=0(\.0*)?$/.test(offer))
      .map((offer) => offer.split(';')[0]);
    acceptedByHeader.set(header, accepted);
  }
  return acceptedByHeader.get(header);
}

// A proxy may drop the tag's `W/`, and a client may list several tags.
const holdsTag = (header, etag) => header === etag || header === '*' || header?.includes(etag.slice(2));

/** `headers` is a flat list of names and values, to which the answer's own are added. */
export function send(reply, answer, headers) {
  const asked = reply.request.raw.headers;
  const response = reply.hijack().raw;
  headers.push('ETag', answer.etag);
  if (answer.encodings.length > 0) headers.push('Vary', 'Accept-Encoding');

  if (answer.status === 200 && holdsTag(asked['if-none-match'], answer.etag)) {
    response.writeHead(304, headers).end();
    return;
  }

  const accepted = acceptedEncodings(asked['accept-encoding']);
  const encoding = answer.encodings.find((offered) => accepted.includes(offered));
  const body = answer.bytesIn(encoding ?? 'identity');
  if (encoding) headers.push('Content-Encoding', encoding);
  headers.push('Content-Type', answer.type, 'Content-Length', String(body.length));
  response.writeHead(answer.status, headers).end(body);
}
