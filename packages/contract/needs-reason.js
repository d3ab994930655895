/** Whether a question about a vehicle is still open. */
export const needsReason = ({ isYardMove, out, notes }) =>
    !isYardMove && !out && notes.length === 0;
