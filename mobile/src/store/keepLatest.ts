import type { AccountStorage } from '../services/storage/accountStorage.ts';

/** Device storage is small, and a full store could not take a tick. So only the copies seen last are kept. */
export const KEPT_ON_DEVICE = { results: 60, thread: 50, notes: 50 };

/** Gives the way to note that a copy in the folder was seen, which drops the oldest beyond the folder's limit. */
export function keepLatest(
  storage: AccountStorage,
  folder: keyof typeof KEPT_ON_DEVICE,
  orderName: 'resultOrder' | 'threadOrder' | 'notesOrder',
) {
  const copies = storage.folder(folder);
  const savedOrder = storage.slot(orderName);
  return async (seenId: string) => {
    const order = [seenId, ...((await savedOrder.read()) ?? []).filter((id) => id !== seenId)];
    await Promise.all(order.splice(KEPT_ON_DEVICE[folder]).map((id) => copies.item(id).remove()));
    await savedOrder.write(order);
  };
}
