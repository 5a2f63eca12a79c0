const PAGE_SIZE = 30;

/** One row more than fits is read, which tells whether another page follows. */
export function pageBounds(page) {
  return { limit: PAGE_SIZE + 1, offset: (page - 1) * PAGE_SIZE };
}

export function paged(name, entries, page) {
  const nextPage = entries.length > PAGE_SIZE ? page + 1 : null;
  return { [name]: entries.slice(0, PAGE_SIZE), nextPage };
}
