import type { PersonalData } from '../accounts/personal-data';

export const mediaData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
