// A phone holds the whole app, and its store brings each new release.

export function watchReleases() {}

export function useKeepAppOffline() {}

export const useReloadForUpdate = () => null;
