// Without a JIT, js-yaml takes a quarter of the time of an index rebuild. Most
// headers hold only unquoted words, which need no YAML parser.

const LETTER = '\\w\\u00c0-\\u1fff';
const WORD = `-?[${LETTER}][${LETTER}.-]*`;
const SCALAR = `${WORD}(?: ${WORD})*`;
const KEY = '[a-zA-Z]+';
const PAIR = `${KEY}: ${SCALAR}`;
const LIST = `\\[${SCALAR}(?:, ${SCALAR})*\\]`;
const MAPPING = `\\{${PAIR}(?:, ${PAIR})*\\}`;
const PLAIN_YAML = new RegExp(
  `^(?:${KEY}: (?:${SCALAR}|${LIST}|${MAPPING})\\n)+$`,
);

function parseValue(text) {
  if (text[0] === '[') {
    return text.slice(1, -1).split(', ');
  }
  return text[0] === '{' ? parsePairs(text.slice(1, -1).split(', ')) : text;
}

/** Returns null for a repeated key, which is invalid YAML. */
function parsePairs(pairs) {
  const values = {};
  for (const pair of pairs) {
    const colonIndex = pair.indexOf(':');
    const key = pair.slice(0, colonIndex);
    const value = parseValue(pair.slice(colonIndex + 2));
    if (value === null || key in values) {
      return null;
    }
    values[key] = value;
  }
  return values;
}

/**
 * Returns what js-yaml's failsafe schema gives for `yaml`, if each of its lines
 * is `key: words`, `key: [words]` or `key: {key: words}`. Otherwise returns null.
 */
export function parsePlainYaml(yaml) {
  return PLAIN_YAML.test(yaml)
    ? parsePairs(yaml.slice(0, -1).split('\n'))
    : null;
}
