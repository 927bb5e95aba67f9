import type { RecordKind, SyncedRecord } from '@mens-social/core/records/kind';
import type { Pull, PullQuery, RecordsAnswer } from '@mens-social/core/sync/schemas';
import { deviceOffset } from '@/platform/zone';
import { http } from './client';

export const syncApi = {
  pull: async (params: PullQuery): Promise<Pull> => (await http.get<Pull>('/sync/changes', { params })).data,
  write: async <Item extends SyncedRecord>(kind: RecordKind<Item>, records: Item[]): Promise<RecordsAnswer<Item>> =>
    (await http.post<RecordsAnswer<Item>>(`/sync/${kind.name}`, { records })).data,
  reportTimezone: (timezone: string): Promise<unknown> => http.patch('/me', { timezone, utcOffset: deviceOffset() }),
  endSession: (token: string): Promise<unknown> =>
    http.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } }),
};
