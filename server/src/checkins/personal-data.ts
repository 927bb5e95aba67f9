import type { PersonalData } from '../accounts/personal-data';

export const checkInData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
