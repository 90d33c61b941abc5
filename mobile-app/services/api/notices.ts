import type { Alert, Updates } from '@seatfolk/core';
import type { Send } from './client';

export interface NoticesApi {
  page(cursor: string | null): Promise<Updates>;
  markRead(noticeId: string): Promise<void>;
  markReadUpTo(noticeId: string): Promise<void>;
  alerts(): Promise<Alert[]>;
  addAlert(alert: Omit<Alert, 'id'>): Promise<Alert>;
  removeAlert(alertId: string): Promise<void>;
}

export function noticesApi(send: Send): NoticesApi {
  return {
    page: (cursor) => send('GET', '/me/notices', { params: { cursor } }),
    markRead: (noticeId) => send('POST', `/me/notices/${noticeId}/read`),
    markReadUpTo: (upTo) => send('POST', '/me/notices/read', { data: { upTo } }),
    alerts: async () => (await send<{ alerts: Alert[] }>('GET', '/me/alerts')).alerts,
    addAlert: (data) => send('POST', '/me/alerts', { data }),
    removeAlert: (alertId) => send('DELETE', `/me/alerts/${alertId}`),
  };
}
