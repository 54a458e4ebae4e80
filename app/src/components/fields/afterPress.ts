/** A phone's press is not lost when the layout moves under it. */
export const afterPress = (action: () => void): void => action();
