/** A phone moves the focus with the arrows by itself. */
export const moveAmongChoices = undefined;
