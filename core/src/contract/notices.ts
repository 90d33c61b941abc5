export type NoticeKind =
  | 'member_joined'
  | 'member_left'
  | 'member_removed'
  | 'party_changed'
  | 'note_changed'
  | 'fare_changed'
  | 'car_changed'
  | 'driver_assigned'
  | 'driver_withdrew'
  | 'driver_removed'
  | 'vehicle_changed'
  | 'account_deleted'
  | 'you_were_confirmed'
  | 'you_were_removed'
  | 'ride_cancelled'
  | 'ride_completed'
  | 'ride_closed'
  | 'ride_found'
  | 'driver_wanted'
  | 'reminder'
  | 'completion_due';

/** One entry of a person's Updates. */
export interface Notice {
  id: string;
  kind: NoticeKind;
  rideId: string;
  title: string;
  body: string;
  createdAt: string;
  read: boolean;
  /** Whom it is about. */
  userId: string | null;
  /** The zone of the time in its body. */
  timeZone: string | null;
}

export interface Updates {
  notices: Notice[];
  unread: number;
  nextCursor: string | null;
  /** The newest unread cancellation or removal, on whatever page it is. */
  lostRide?: Notice;
}
