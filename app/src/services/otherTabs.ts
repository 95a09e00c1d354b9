type Watch = (key: string, onStored: (json: string | null) => void) => () => void;

/** A phone runs the app once. */
export const watchOtherTabs: Watch = () => () => undefined;
