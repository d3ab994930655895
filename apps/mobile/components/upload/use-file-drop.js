/** Nothing is dragged onto a phone. */
export const useFileDrop = () => ({ canDrop: false, isOver: false });
