import type { PersonalData } from '../accounts/personal-data';

export const verseData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
