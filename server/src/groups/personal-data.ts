import type { PersonalData } from '../accounts/personal-data';

export const groupData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
