import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import typescript from 'typescript';

const SOURCE_FILE = /(?<!\.test)\.tsx?$/;
const SKIPPED_DIRECTORIES = ['node_modules', 'testing'];

/** Returns the two sibling directories that an import connects, or null if there are none. */
function findEdge(filename, specifier) {
  if (!specifier.startsWith('../')) return null;
  const source = path.dirname(filename).split(path.sep);
  const target = path.dirname(path.resolve(filename, '..', specifier)).split(path.sep);
  const depth = source.findIndex((name, index) => name !== target[index]);
  if (depth === -1 || depth === target.length) return null;
  const [from, to] = [source, target].map(names => names.slice(0, depth + 1).join(path.sep));
  return { from, to };
}

function listSourceFiles(directory) {
  return readdirSync(directory, { withFileTypes: true }).flatMap(entry => {
    const entryPath = path.join(directory, entry.name);
    if (!entry.isDirectory()) return SOURCE_FILE.test(entry.name) ? [entryPath] : [];
    return SKIPPED_DIRECTORIES.includes(entry.name) ? [] : listSourceFiles(entryPath);
  });
}

const importedSiblingsByDirectory = new Map();

function getImportedSiblings(directory) {
  if (!importedSiblingsByDirectory.has(directory)) {
    const edges = listSourceFiles(directory).flatMap(filename =>
      typescript
        .preProcessFile(readFileSync(filename, 'utf8'))
        .importedFiles.flatMap(({ fileName }) => findEdge(filename, fileName) ?? []),
    );
    const siblings = edges.filter(({ from }) => from === directory).map(({ to }) => to);
    importedSiblingsByDirectory.set(directory, new Set(siblings));
  }
  return importedSiblingsByDirectory.get(directory);
}

/** Returns the shortest chain of imports from directory `start` to its sibling `end`. */
function findChain(start, end) {
  const chains = new Map([[start, [start]]]);
  for (const [directory, chain] of chains) {
    for (const sibling of getImportedSiblings(directory)) {
      if (!chains.has(sibling)) chains.set(sibling, [...chain, sibling]);
    }
  }
  return chains.get(end);
}

/** Reports each import that is part of a cycle between sibling directories, at any depth. */
export const noDirectoryCycles = {
  meta: { messages: { cycle: 'This import closes the directory cycle {{cycle}}.' } },
  create: context => ({
    'ImportDeclaration, ExportNamedDeclaration[source], ExportAllDeclaration'(node) {
      const edge = findEdge(context.filename, node.source.value);
      const chain = edge && findChain(edge.to, edge.from);
      if (!chain) return;
      const cycle = [edge.from, ...chain].map(directory => path.basename(directory)).join(' → ');
      context.report({ node, messageId: 'cycle', data: { cycle } });
    },
  }),
};
