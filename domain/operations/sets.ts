/** Adds or removes one item. Unlike a toggle or a whole list, this merges with concurrent edits. */
export function setMembership<Item>(items: Item[], item: Item, isMember: boolean): Item[] {
  if (items.includes(item) === isMember) return items;
  return isMember ? [...items, item] : items.filter((other) => other !== item);
}
