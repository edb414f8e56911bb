/** Calls back when another copy of the app changes storage. A phone runs only one. */
export const onOtherTabWrite: (listener: () => void) => void = () => undefined;
