import assert from 'node:assert/strict';
import axe from 'axe-core';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** Fails if axe-core finds a serious or critical violation on the page, in either theme. */
export async function assertAccessible(page) {
    await page.evaluate(axe.source);
    for (const colorScheme of ['dark', 'light']) {
        await page.emulateMedia({ colorScheme });
        const { violations } = await page.evaluate(async () => {
            await new Promise((painted) =>
                requestAnimationFrame(() => setTimeout(painted)),
            );
            return window.axe.run({ resultTypes: ['violations'] });
        });
        const blocking = violations
            .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
            .flatMap(({ id, nodes }) =>
                nodes.map(
                    (node) =>
                        `${colorScheme} ${id}: ${node.html}\n${node.failureSummary}`,
                ),
            );
        assert.deepEqual(blocking, []);
    }
}
