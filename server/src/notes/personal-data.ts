import type { PersonalData } from '../accounts/personal-data';

export const noteData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
