// How a value is typed into a match file. Every scalar is text, as the feed's reader sees it.

const PLAIN_YAML = /^(?!null$)[\p{L}\p{N}]([\p{L}\p{N}_+.-]|:(?=\d)| (?=\S))*$/u;
const BARE_JSON = /^(0|[1-9]\d{0,8}|true|false)$/;

export const isCollection = (value) => typeof value === 'object' && value !== null;

function notation(isBare, key) {
  function inline(value) {
    if (!isCollection(value)) return isBare.test(value) ? value : JSON.stringify(value);
    return Array.isArray(value) ? `[${itemsOf(value).join(', ')}]` : `{ ${itemsOf(value).join(', ')} }`;
  }
  const pair = (name, value) => `${key(name)}: ${inline(value)}`;
  const itemsOf = (value) =>
    Array.isArray(value) ? value.map(inline) : Object.entries(value).map((entry) => pair(...entry));
  return { key, inline, pair, itemsOf };
}

export const YAML = notation(PLAIN_YAML, (name) => YAML.inline(name));
export const JSON_NOTATION = notation(BARE_JSON, JSON.stringify);
