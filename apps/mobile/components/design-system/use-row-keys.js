/** A phone's system moves between a list's rows by their place on the screen. */
export const useRowKeys = () => ({});
