import { Linking } from 'react-native';
import { apiUrl } from '../api/client';

/** The page is the server's, since it names the operator. */
export const openPrivacyAndTerms = (): void => void Linking.openURL(apiUrl('/privacy'));
