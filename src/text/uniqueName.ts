/** `baseName`, or the first of "baseName 2", "baseName 3", … that is not in `usedNames`. */
export function findUniqueName(
  baseName: string,
  usedNames: readonly string[],
): string {
  let name = baseName;
  for (let suffix = 2; usedNames.includes(name); suffix++) {
    name = `${baseName} ${suffix}`;
  }
  return name;
}
