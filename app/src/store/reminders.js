import { create } from 'zustand';
import { listExpirations } from '#rules/expirations';
import { syncReminders } from '../services/reminders/reminderScheduler';
import { client } from './client';

/** `permission` is `granted`, `denied`, `unasked` or `unsupported`. */
export const useReminderSettings = create(() => ({ isOn: true, permission: 'unasked' }));

/** Schedules from what the cache holds now. `changes` may turn reminders on or off with `isOn`. */
export async function topUpReminders(changes) {
  const { workspace } = client;
  const identity = workspace?.identity();
  if (!identity) return;
  const expirations = identity.member ? listExpirations(identity.member, client.stores.records.getState()) : [];
  useReminderSettings.setState(await syncReminders(workspace, expirations, changes));
}
