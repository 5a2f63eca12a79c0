// Keeps the cached bookings in step with replies and live events, without fetching them again.

export const bookingKeys = {
  all: ['bookings'],
  list: ['bookings', 'list'],
  each: ['bookings', 'one'],
  one: (id) => ['bookings', 'one', id],
  trip: (id) => ['trip', id],
  addedTimeOffer: ({ id, endAt, beach }) => ['addedTimeOffer', id, endAt, beach.flag],
  allAlternatives: ['bookings', 'alternatives'],
  alternatives: ({ id, lockerId }) => ['bookings', 'alternatives', id, lockerId],
};

export function listedBookings(queryClient) {
  const pages = queryClient.getQueryData(bookingKeys.list)?.pages ?? [];
  return pages.flatMap((page) => page.bookings);
}

/** Replaces each cached booking with `update(booking)`. */
export function updateBookings(queryClient, update) {
  queryClient.setQueriesData(
    { queryKey: bookingKeys.each },
    (booking) => booking && update(booking),
  );
  const { data: list, dataUpdatedAt } = queryClient.getQueryState(bookingKeys.list) ?? {};
  if (list) {
    const pages = list.pages.map((page) => ({ ...page, bookings: page.bookings.map(update) }));
    // It keeps its age, or a list that was read from the disk would pass for a fetched one.
    queryClient.setQueryData(bookingKeys.list, { ...list, pages }, { updatedAt: dataUpdatedAt });
  }

  // A fetch that is under way may have been answered before this change.
  queryClient.invalidateQueries({ queryKey: bookingKeys.all, fetchStatus: 'fetching' });
}

/** Takes a booking from a reply or a live event, unless a newer one has overtaken it. */
export function storeBooking({ queryCache, tracker }, booking) {
  const queryClient = queryCache.client;
  const isOvertaken = (known) => known.revision > booking.revision;

  queryClient.setQueryData(bookingKeys.one(booking.id), (known) => known ?? booking);
  updateBookings(queryClient, (known) =>
    known.id === booking.id && !isOvertaken(known) ? booking : known,
  );
  if (!listedBookings(queryClient).some(({ id }) => id === booking.id)) {
    queryClient.invalidateQueries({ queryKey: bookingKeys.list });
  }
  tracker.follow(booking);
}
