export interface Reminder {
  at: Date;
  title: string;
  text: string;
}

/** `askable`: not allowed yet, and the system will still put the question. `denied`: only its settings can allow it. */
export type ReminderPermission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** Local notifications go behind this. */
export interface ReminderScheduler {
  permission(): Promise<ReminderPermission>;
  /** Puts the system's question, or opens its settings once the question is spent. */
  ask(): Promise<void>;
  schedule(reminder: Reminder): Promise<void>;
  cancelAll(): Promise<void>;
}
