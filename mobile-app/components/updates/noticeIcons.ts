import type { NoticeKind } from '@seatfolk/core';
import type { Tone } from '../../design-system/tokens';
import type { IconName } from '../common/Icon';

export const NOTICE_ICONS: Record<NoticeKind, [IconName, Tone]> = {
  member_joined: ['account-plus-outline', 'green'],
  member_left: ['exit-run', 'yellow'],
  member_removed: ['account-remove-outline', 'yellow'],
  party_changed: ['account-multiple-outline', 'accent'],
  note_changed: ['note-edit-outline', 'accent'],
  fare_changed: ['cash', 'accent'],
  car_changed: ['car-outline', 'accent'],
  driver_assigned: ['steering', 'green'],
  driver_withdrew: ['steering', 'yellow'],
  driver_removed: ['steering', 'yellow'],
  vehicle_changed: ['car-outline', 'yellow'],
  account_deleted: ['account-off-outline', 'yellow'],
  you_were_confirmed: ['phone', 'pink'],
  you_were_removed: ['account-remove-outline', 'red'],
  ride_cancelled: ['close-circle-outline', 'red'],
  ride_completed: ['check-circle', 'green'],
  ride_closed: ['clock-alert-outline', 'textSoft'],
  ride_found: ['bell-ring-outline', 'yellow'],
  driver_wanted: ['steering', 'yellow'],
  reminder: ['clock-outline', 'accent'],
  completion_due: ['check-circle', 'accent'],
};
