import { wordingIn } from '../../wording.js';
import { drawStatement } from './draw-statement.js';
import { createDocument } from './paper.js';

/** Yields the bytes of a PDF, statement by statement. Each has the `language` to print it in. */
export default async function* writePdf(statements, { title, createdAt }) {
    const doc = createDocument({ title, createdAt });
    for await (const statement of statements) {
        const { language, content } = statement;
        drawStatement(doc, statement, wordingIn(language, content.timeZone));
        while (doc.readableLength > 0) yield doc.read();
    }
    doc.end();
    yield* doc;
}
