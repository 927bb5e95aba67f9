/** The words of the verses that entries link to, by reference. A passage that the phone lacks is left out. */
export type Passages = ReadonlyMap<string, { text: string; translation: string }>;
