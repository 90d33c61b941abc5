import { randomUUID } from 'node:crypto';
import { checkNewAlert, isSameSearch, type Actor, type Alert } from '@seatfolk/core';
import type { Context } from './context';

export function listAlerts({ store, clock }: Context, actor: Actor): Promise<Alert[]> {
  return store.alerts.ofUser(actor.id, clock());
}

export function addAlert(
  { store, clock }: Context,
  actor: Actor,
  wanted: Omit<Alert, 'id'>,
): Promise<{ alert: Alert; isNew: boolean }> {
  return store.transaction(async (tx) => {
    const [, saved] = await Promise.all([
      tx.users.lock(actor.id),
      tx.alerts.ofUser(actor.id, clock()),
    ]);
    const repeated = saved.find((alert) => isSameSearch(alert, wanted));
    if (repeated) return { alert: repeated, isNew: false };
    checkNewAlert(wanted, saved, clock());
    const alert = { id: randomUUID(), ...wanted };
    tx.alerts.add(actor.id, alert);
    return { alert, isNew: true };
  });
}

export function removeAlert({ store }: Context, actor: Actor, alertId: string): Promise<void> {
  return store.transaction(async (tx) => tx.alerts.remove(actor.id, alertId));
}
