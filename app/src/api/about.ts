import type { About } from '@mens-social/core/accounts/about';
import { http } from './client';

export const fetchAbout = async (): Promise<About> => (await http.get<About>('/about')).data;
