import type { LinkingOptions } from '@react-navigation/native';
import type { RootRoutes } from '@/routes/types';

/** A phone has no address bar, and Android's back button already reaches the navigator and the dialog. */
export const useAddressBar = (): LinkingOptions<RootRoutes> | undefined => undefined;
