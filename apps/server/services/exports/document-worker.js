export default async function ({ writer, settings, records, output }) {
    const { default: write } = await import(writer);
    await ReadableStream.from(write(records, settings)).pipeTo(output);
}
