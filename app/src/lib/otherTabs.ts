export type RemovalListener = (key: string, json: string) => void;

/** A phone runs one copy of the app, so nothing else touches its storage. */
export function onRemovedByOtherTab(_listener: RemovalListener): void {}
