import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

// Each is assembled from the directories that receive it as an argument and import only its types.
const EXEMPT_MODULES = [
  'drivers/work/WorkRunner',
  'src/state/store',
  'src/workflows/Context',
];

/** Maps each module or directory to the siblings that it imports. A directory's path ends in `/`. */
type ImportGraph = Map<string, Set<string>>;

function listSourceFiles(directory: string): string[] {
  const options = { recursive: true, encoding: 'utf8' } as const;
  return readdirSync(path.join(ROOT, directory), options)
    .filter(file => /\.tsx?$/.test(file))
    .map(file => path.posix.join(directory, ...file.split(path.sep)));
}

function listImportedModules(file: string): string[] {
  const source = readFileSync(path.join(ROOT, file), 'utf8');
  return [...source.matchAll(/(?:from |import\()'(\.[^']*)'/g)]
    .map(([, specifier]) => path.posix.join(file, '..', specifier))
    .filter(modulePath => !EXEMPT_MODULES.includes(modulePath));
}

/** Truncates both paths after their first differing segment. */
function findSiblings(importer: string, imported: string): string[] {
  const [from, to] = [importer, imported].map(each => each.split(/(?<=\/)/));
  const depth = from.findIndex((segment, index) => segment !== to[index]) + 1;
  return [from, to].map(segments => segments.slice(0, depth).join(''));
}

function buildImportGraph(directory: string): ImportGraph {
  const graph: ImportGraph = new Map();
  for (const file of listSourceFiles(directory)) {
    const importer = file.replace(/\.tsx?$/, '');
    for (const imported of listImportedModules(file)) {
      const [from, to] = findSiblings(importer, imported);
      graph.set(from, (graph.get(from) ?? new Set<string>()).add(to));
    }
  }
  return graph;
}

function findReachableNodes(graph: ImportGraph, start: string): Set<string> {
  const reachable = new Set(graph.get(start));
  for (const node of reachable) {
    graph.get(node)?.forEach(next => reachable.add(next));
  }
  return reachable;
}

function findDirectoryCycles(graph: ImportGraph): string[] {
  const directories = [...graph.keys()].filter(node => node.endsWith('/'));
  return directories.flatMap((first, index) =>
    directories
      .slice(index + 1)
      .filter(second => findReachableNodes(graph, first).has(second))
      .filter(second => findReachableNodes(graph, second).has(first))
      .map(second => `${first} <-> ${second}`),
  );
}

test.each(['src', 'drivers'])(
  'no two directories in %s import each other',
  directory => {
    const graph = buildImportGraph(directory);

    expect(graph.size).toBeGreaterThan(0);
    expect(findDirectoryCycles(graph)).toEqual([]);
  },
);
