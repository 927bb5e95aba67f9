import type { PersonalData } from '../accounts/personal-data';

export const habitData: PersonalData = {
  collect: async () => ({}),
  erase: async () => {},
};
