import { createHash } from 'node:crypto';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';

// Exports are read back with other libraries than those that wrote them.

export const sha256 = (bytes) =>
    createHash('sha256').update(bytes).digest('hex');

/** The SHA-256 of each file in a ZIP, by its name. */
export const readArchive = (bytes) =>
    Object.fromEntries(
        Object.entries(unzipSync(bytes)).map(([name, file]) => [
            name,
            sha256(file),
        ]),
    );

/** The text of each page. */
export const readPdf = async (bytes) =>
    (await extractText(new Uint8Array(bytes))).text;

/** Each sheet by its name, as rows keyed by heading. Dates and durations are Dates. */
export async function readWorkbook(bytes) {
    const sheets = await readExcelFile(bytes);
    return Object.fromEntries(
        sheets.map(({ sheet, data: [headings, ...rows] }) => [
            sheet,
            rows.map((row) =>
                Object.fromEntries(
                    headings.map((name, index) => [name, row[index]]),
                ),
            ),
        ]),
    );
}

const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

export const minutesIn = (cell) =>
    Math.round((cell.getTime() - SPREADSHEET_EPOCH) / 60_000);
