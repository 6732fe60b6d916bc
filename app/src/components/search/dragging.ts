/** On a phone a drag scrolls and cancels the press by itself; see the web twin. */
export const wasDragged = (): boolean => false;
