/** The page loads its fonts itself, and nothing waits for them. */
export const useFontsReady = (): boolean => true;
