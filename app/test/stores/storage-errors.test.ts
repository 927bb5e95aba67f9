import { expect, test, vi } from 'vitest';
import { StorageError } from '@/sync/disk';

vi.mock('@/platform/storage', () => ({}));
vi.mock('@/platform/log', () => ({}));

test.each([
  [new DOMException('The quota has been exceeded.', 'QuotaExceededError'), true],
  [new Error('database or disk is full (code 13 SQLITE_FULL)'), true],
  [new Error('write failed: ENOSPC (No space left on device)'), true],
  [new DOMException('Connection to Indexed Database server lost.', 'UnknownError'), false],
  [new DOMException('Error preparing Blob/File data to be stored in object store', 'UnknownError'), false],
])('storage is called full only when it is (%s)', (cause, isFull) => {
  expect(new StorageError(cause).message.includes('is full')).toBe(isFull);
});
