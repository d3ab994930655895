// A browser has no keychain. The server's content policy keeps other scripts away from this store.
const KEY = 'session-token';

export const readToken = async () => localStorage.getItem(KEY);

export const writeToken = async (token) => localStorage.setItem(KEY, token);

export const removeToken = async () => localStorage.removeItem(KEY);

// Browser tabs share one store, so each follows when another signs in or out.
window.addEventListener('storage', ({ key }) => {
    if (key === KEY) location.reload();
});
