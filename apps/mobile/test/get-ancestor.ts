import type { TestInstance } from 'test-renderer';

/** Finds a native container that has no role or name to query by, such as `RCTScrollView` or `Modal`. */
export function getAncestor({ parent }: TestInstance, hostType: string): TestInstance {
  if (!parent) throw new Error(`Element has no such ancestor: hostType=${hostType}`);
  return parent.type === hostType ? parent : getAncestor(parent, hostType);
}
