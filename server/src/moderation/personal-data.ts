import type { PersonalData } from '../accounts/personal-data';

export const moderationData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
