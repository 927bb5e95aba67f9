import type { About } from '@mens-social/core/about';
import { Linking } from 'react-native';
import { apiUrl, http } from './client';

export const fetchAbout = async (): Promise<About> => (await http.get<About>('/about')).data;

/** The pages are the server's, since they name the operator. */
export const openPolicy = (page: 'privacy' | 'child-safety'): void => void Linking.openURL(apiUrl(`/${page}`));
