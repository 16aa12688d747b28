/** Whether `text` contains every word of `query`, ignoring case. An empty query matches any text. */
export function matchesQuery(text: string, query: string): boolean {
  const lowerText = text.toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every(word => lowerText.includes(word));
}
