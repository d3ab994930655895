import assert from 'node:assert/strict';
import axe from 'axe-core';

const BLOCKING_IMPACTS = ['serious', 'critical'];

/** The themes differ only in colour, so one of them answers for all the other rules. */
const CHECKS = {
    dark: {
        runOnly: ['cat.color'],
        rules: { 'color-contrast-enhanced': { enabled: false } },
    },
    light: {},
};

/** Fails if axe-core finds a serious or critical violation on the page, in either theme. */
export async function assertAccessible(page) {
    if (!(await page.evaluate(() => 'axe' in window)))
        await page.evaluate(axe.source);
    for (const [colorScheme, checks] of Object.entries(CHECKS)) {
        await page.emulateMedia({ colorScheme });
        const violations = await page.evaluate(async (options) => {
            await new Promise((painted) =>
                requestAnimationFrame(() => setTimeout(painted)),
            );
            const { violations } = await window.axe.run({
                resultTypes: ['violations'],
                ...options,
            });
            return violations;
        }, checks);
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
