export const MAX_ADULTS = 2;
export const MAX_CHILDREN = 1;
export const MAX_LOAD_KG = 150;

export function partyRefusal({ adults, children }) {
  const fits = adults >= 1 && adults <= MAX_ADULTS && children >= 0 && children <= MAX_CHILDREN;
  if (!fits) return { code: 'party_size' };
  return children > 0 && adults < MAX_ADULTS ? { code: 'child_needs_two_adults' } : null;
}
