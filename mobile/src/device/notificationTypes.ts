export interface Reminder {
  at: number;
  title: string;
  body: string;
}

/** `unasked`: the system's question can still be put. `refused`: only the system's settings can change it. */
export type NotificationPermission = 'granted' | 'unasked' | 'refused';
