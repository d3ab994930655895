/** Signs in through the form, as a user does. */
export async function signIn(page, { email, password }) {
    const passwordField = page.getByLabel('Password', { exact: true });
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await passwordField.fill(password);
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await passwordField.waitFor({ state: 'detached' });
}

/** Presses the button that opens the document picker, and picks these files. */
export async function pickFiles(page, button, files) {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button.click(),
    ]);
    await chooser.setFiles(
        files.map(({ name, bytes }) => ({
            name,
            mimeType: 'application/octet-stream',
            buffer: Buffer.from(bytes),
        })),
    );
}

/** Drags files or folders from the disk onto the page. */
export async function dropFiles(page, paths) {
    const chromium = await page.context().newCDPSession(page);
    const data = { items: [], files: paths, dragOperationsMask: 1 };
    const { width, height } = page.viewportSize();
    for (const type of ['dragEnter', 'dragOver', 'drop']) {
        await chromium.send('Input.dispatchDragEvent', {
            type,
            data,
            x: width / 2,
            y: height / 2,
        });
    }
}

/** Raises the browser's font size setting, which the app reads as it loads. */
export async function enlargeText(page, scale) {
    const chromium = await page.context().newCDPSession(page);
    await chromium.send('Page.setFontSizes', {
        fontSizes: { standard: 16 * scale },
    });
}

/** Starts a reload, declines the browser's question, and gives its type. */
export async function declineReload(page) {
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => setTimeout(() => location.reload()));
    const question = await asked;
    await question.dismiss();
    return question.type();
}

/** The browser's own button. Unlike `page.goBack`, it does not wait for the address to change. */
export async function pressBrowserBack(page) {
    const chromium = await page.context().newCDPSession(page);
    const { entries, currentIndex } = await chromium.send(
        'Page.getNavigationHistory',
    );
    await chromium.send('Page.navigateToHistoryEntry', {
        entryId: entries[currentIndex - 1].id,
    });
}
