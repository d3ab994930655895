const TABLES = [
    'sessions',
    'resetCodes',
    'invites',
    'strikes',
    'downloadLinks',
];

export default {
    name: 'delete-expired',
    cron: '17 3 * * *',
    async run({ database, clock }) {
        for (const table of TABLES) {
            await database
                .deleteFrom(table)
                .where('expiresAt', '<', clock.now())
                .execute();
        }
    },
};
