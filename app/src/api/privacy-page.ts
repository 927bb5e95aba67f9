import { Linking } from 'react-native';
import { apiUrl } from './client';

/** The page is the server's, since it names the operator. */
export const openPrivacyAndTerms = (): void => void Linking.openURL(apiUrl('/privacy'));
