const PAGE_SIZE = 50;

/** Returns the range and links for `?page=`, clamped to `totalCount` items. */
export function getPagination(request, totalCount) {
  const pageCount = Math.max(1, Math.ceil(totalCount / PAGE_SIZE));
  const requestedNumber = Number.parseInt(request.query.page, 10) || 1;
  const pageNumber = Math.min(Math.max(1, requestedNumber), pageCount);
  const createLink = (page) =>
    page >= 1 && page <= pageCount
      ? `?${new URLSearchParams({...request.query, page})}`
      : null;
  return {
    totalCount,
    pageCount,
    pageNumber,
    limit: PAGE_SIZE,
    offset: (pageNumber - 1) * PAGE_SIZE,
    previousLink: createLink(pageNumber - 1),
    nextLink: createLink(pageNumber + 1),
  };
}

export function paginateItems(request, items) {
  const page = getPagination(request, items.length);
  return {...page, items: items.slice(page.offset, page.offset + page.limit)};
}
