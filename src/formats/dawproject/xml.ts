type Attributes = Record<string, string | number | boolean | undefined>;

/** XML 1.0 cannot represent these, even as character references. */
// eslint-disable-next-line no-control-regex
const INVALID_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;
const ESCAPED_CHARACTERS = /[&<>"\t\n\r]/g;

export function escapeXml(text: string): string {
  return text
    .replace(INVALID_CHARACTERS, '')
    .replace(ESCAPED_CHARACTERS, character => `&#${character.charCodeAt(0)};`);
}

/** Attribute values are escaped, and undefined ones are omitted. `children` are serialised XML. */
export function buildElement(
  name: string,
  attributes: Attributes,
  children: readonly string[] = [],
): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${escapeXml(String(value))}"`)
    .join('');
  if (children.length === 0) {
    return `<${name}${attributeText}/>`;
  }
  return `<${name}${attributeText}>${children.join('\n')}</${name}>`;
}

export function buildDocument(rootElement: string): string {
  return `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${rootElement}\n`;
}
