import { z } from 'zod';
import { later, stamped, type RecordKind } from './kind';

/** A setting that he has changed. The id is its name. */
const settingSchema = stamped(z.union([z.string(), z.boolean(), z.null()])).extend({ id: z.string() });
export type Setting = z.infer<typeof settingSchema>;

export const settingKind: RecordKind<Setting> = {
  name: 'settings',
  schema: settingSchema,
  merge: later,
  batchSize: 100,
};

export const withSettings = <Settings extends object>(defaults: Settings, changed: Setting[]): Settings => ({
  ...defaults,
  ...Object.fromEntries(changed.map(({ id, value }) => [id, value])),
});
