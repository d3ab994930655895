/** A browser's File in the shape that `pickFiles` gives. */
export const fromBrowserFile = (file) => ({
    name: file.name,
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
});
