import { Linking } from 'react-native';
import { apiUrl } from '@/api/client';

/** The pages are the server's, since they name the operator. */
export const openPolicy = (page: 'privacy' | 'child-safety'): void => void Linking.openURL(apiUrl(`/${page}`));
