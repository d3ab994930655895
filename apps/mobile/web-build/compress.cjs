const { readFile, readdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { promisify } = require('node:util');
const zlib = require('node:zlib');

const COMPRESSIBLE = /\.(js|css|ttf)$/;

const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

async function compressFile(file) {
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, await brotli(bytes));
    await writeFile(`${file}.gz`, await gzip(bytes, { level: 9 }));
}

/** Compresses an export's files once and as hard as can be, so that the server only sends them. */
module.exports = async function compress(folder) {
    const names = await readdir(folder, { recursive: true });
    await Promise.all(
        names
            .filter((name) => COMPRESSIBLE.test(name))
            .map((name) => compressFile(path.join(folder, name))),
    );
};
