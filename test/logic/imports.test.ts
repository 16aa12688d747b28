import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

// Each imports from several directories whose other modules import its types.
const AGGREGATE_MODULES = [
  'src/state/store',
  'src/workflows/Context',
  'src/workflows/CoreContext',
];

/** Maps each module or directory to those that it imports. A directory's path ends in `/`. */
type ImportGraph = Map<string, Set<string>>;

function listSourceFiles(directory: string): string[] {
  const options = { recursive: true, encoding: 'utf8' } as const;
  return readdirSync(path.join(ROOT, directory), options)
    .filter(file => /\.tsx?$/.test(file))
    .map(file => path.posix.join(directory, ...file.split(path.sep)));
}

/** Includes type-only imports, dynamic imports and re-exports. */
function listImportedModules(file: string): string[] {
  const source = readFileSync(path.join(ROOT, file), 'utf8');
  return [...source.matchAll(/(?:from |import |import\()'(\.[^']*)'/g)]
    .map(([, specifier]) => path.posix.join(file, '..', specifier))
    .map(modulePath =>
      existsSync(path.join(ROOT, modulePath, 'index.ts'))
        ? `${modulePath}/index`
        : modulePath,
    );
}

function buildModuleGraph(directory: string): ImportGraph {
  return new Map(
    listSourceFiles(directory).map(file => [
      file.replace(/\.tsx?$/, ''),
      new Set(listImportedModules(file)),
    ]),
  );
}

/** Truncates both paths after their first differing segment. */
function findSiblings(importer: string, imported: string): string[] {
  const [from, to] = [importer, imported].map(each => each.split(/(?<=\/)/));
  const depth = from.findIndex((segment, index) => segment !== to[index]) + 1;
  return [from, to].map(segments => segments.slice(0, depth).join(''));
}

function buildSiblingGraph(moduleGraph: ImportGraph): ImportGraph {
  const graph: ImportGraph = new Map();
  for (const [importer, importedModules] of moduleGraph) {
    for (const imported of importedModules) {
      if (!AGGREGATE_MODULES.includes(imported)) {
        const [from, to] = findSiblings(importer, imported);
        graph.set(from, (graph.get(from) ?? new Set<string>()).add(to));
      }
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

function findCyclicModules(graph: ImportGraph): string[] {
  return [...graph.keys()].filter(node =>
    findReachableNodes(graph, node).has(node),
  );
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

test.each(['src', 'drivers', 'dev', 'bench', 'test'])(
  'no module in %s is part of an import cycle',
  directory => {
    const graph = buildModuleGraph(directory);

    expect(graph.size).toBeGreaterThan(0);
    expect(findCyclicModules(graph)).toEqual([]);
  },
);

test.each(['src', 'drivers'])(
  'no two directories in %s import each other',
  directory => {
    const graph = buildSiblingGraph(buildModuleGraph(directory));

    expect(graph.size).toBeGreaterThan(0);
    expect(findDirectoryCycles(graph)).toEqual([]);
  },
);
