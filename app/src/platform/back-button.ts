/** Android's back button already reaches the navigator and the dialog. */
export const catchBackButton: (goBack: () => boolean) => void = () => undefined;
