export type JsonObject = Record<string, unknown>;

function isContainer(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** These keys hold thousands of values and no post or user, so traversal skips them. */
const LEAF_KEYS = new Set(['chordMarks', 'tabSyncPoints', 'waveformPeaks']);

function listChildEntries(container: JsonObject): [string, unknown][] {
  return Object.entries(container).filter(([key]) => !LEAF_KEYS.has(key));
}

/** Returns the first object in tree whose `id` is id. */
export function findObjectById(tree: unknown, id: string): JsonObject | undefined {
  if (!isContainer(tree)) return undefined;
  if (tree.id === id) return tree;
  for (const [, child] of listChildEntries(tree)) {
    const match = findObjectById(child, id);
    if (match) return match;
  }
  return undefined;
}

/**
 * Returns tree with each object replaced by the result of transform. A result of undefined removes
 * the object and its ancestors up to the nearest array. Unchanged subtrees keep their identity, so
 * they do not render again.
 */
export function mapObjects(
  tree: unknown,
  transform: (object: JsonObject) => JsonObject | undefined,
): unknown {
  if (Array.isArray(tree)) {
    const items = tree.map((item) => mapObjects(item, transform));
    if (items.every((item, index) => item === tree[index])) return tree;
    return items.filter((item, index) => item !== undefined || tree[index] === undefined);
  }
  if (!isContainer(tree)) return tree;

  let result = transform(tree);
  for (const [key, child] of listChildEntries(result ?? {})) {
    const nextChild = mapObjects(child, transform);
    if (nextChild === child) continue;
    if (nextChild === undefined) return undefined;
    result = { ...result, [key]: nextChild };
  }
  return result;
}
