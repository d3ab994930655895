import { createInterface } from 'node:readline';
import { writeWorkbook } from './workbook.js';

// The process that workbook-process.js starts: a record on each line in, the workbook out.

const [language, timeZone] = process.argv.slice(2);
const records = [];
for await (const line of createInterface({ input: process.stdin })) {
    records.push(JSON.parse(line));
}
process.stdout.write(await writeWorkbook({ records, language, timeZone }));
