export const EXTENSIONS = ['.ddd', '.tgd', '.v1b', '.c1b', '.esm'];

/** A ZIP is held in memory while its files are sent. */
export const MAX_ZIP_ENTRIES = 5000;
export const MAX_ZIP_BYTES = 500 * 1024 * 1024;

const hasExtension = (name, extension) =>
    name.toLowerCase().endsWith(extension);

export const isZipName = (name) => hasExtension(name, '.zip');

export const isTachographName = (name) =>
    EXTENSIONS.some((extension) => hasExtension(name, extension));

/** The limits as the texts that state them need them. */
export const describeZipLimits = (format) => ({
    entries: format.number(MAX_ZIP_ENTRIES),
    size: format.fileSize(MAX_ZIP_BYTES),
});
