/** Only the browser offers to open an invitation in the phone app. */
export const OpenInApp = (_props: { code?: string | null }): null => null;
