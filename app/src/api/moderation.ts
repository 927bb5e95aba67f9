import type { Person } from '@mens-social/core/checkins/schemas';
import type { ReportInput, ReportReceipt } from '@mens-social/core/moderation/schemas';
import type { Page } from '@mens-social/core/wire';
import { http, remove } from './client';

export async function postReport(input: ReportInput): Promise<ReportReceipt> {
  return (await http.post<ReportReceipt>('/reports', input)).data;
}

export async function fetchBlocked(): Promise<Person[]> {
  return (await http.get<Page<Person>>('/blocks')).data.items;
}

export async function putBlock(userId: string): Promise<void> {
  await http.put(`/blocks/${userId}`);
}

export async function deleteBlock(userId: string): Promise<void> {
  await remove(`/blocks/${userId}`);
}
