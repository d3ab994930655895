/** Only a browser needs help in moving between a list and its detail. */
export const usePaneKeys = () => ({});
