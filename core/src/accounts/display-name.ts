import { LIMITS } from '../limits';
import { contained } from '../text';
import { textSchema } from '../wire';

/** What the app itself writes where a name would stand. */
const LABELS = ['you', 'deleteduser'];

export const isAppLabel = (name: string): boolean =>
  LABELS.includes(
    name
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]|\p{Default_Ignorable_Code_Point}/gu, ''),
  );

export const displayNameSchema = textSchema('Display name', LIMITS.displayName)
  .overwrite((name) => contained(name).replace(/\s+/g, ' ').trim())
  .refine((name) => !isAppLabel(name), {
    error: 'The app uses that as a label. Choose another name.',
    when: ({ issues }) => issues.length === 0,
  });
