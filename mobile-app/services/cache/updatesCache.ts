import { isLostRide, type Notice, type Updates } from '@seatfolk/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { keys } from './keys';
import { refetchIfOvertaken } from './refetching';

/** The first page is the one whose count and lost ride are shown. */
export function editUpdates(
  queryClient: QueryClient,
  change: (first: Updates) => Partial<Updates>,
): void {
  queryClient.setQueryData<InfiniteData<Updates>>(
    keys.updates,
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, position) =>
          position === 0 ? { ...page, ...change(page) } : page,
        ),
      },
  );
  refetchIfOvertaken(queryClient, keys.updates);
}

export function addNotice(queryClient: QueryClient, notice: Notice): void {
  editUpdates(queryClient, ({ notices, unread, lostRide }) =>
    notices.some(({ id }) => id === notice.id)
      ? {}
      : {
          notices: [notice, ...notices],
          unread: unread + 1,
          lostRide: isLostRide(notice.kind) ? notice : lostRide,
        },
  );
}
