const PAGE_SIZE = 30;

/** LIMIT and OFFSET for a page. One row more than fits tells that another page follows. */
export function pageBounds(page) {
  return [PAGE_SIZE + 1, (page - 1) * PAGE_SIZE];
}

export function paged(name, rows, page) {
  return { [name]: rows.slice(0, PAGE_SIZE), nextPage: rows.length > PAGE_SIZE ? page + 1 : null };
}
