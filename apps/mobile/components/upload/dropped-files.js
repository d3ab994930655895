/** Files dropped on another screen wait here for Upload, since an address cannot carry them. */
export const droppedFiles = { current: [] };
