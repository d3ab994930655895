/** The options for `@tachomira/hours`. An unassigned file has no driver. */
export const ruleOptions = (company, driver) => ({
    ...company.ruleSettings,
    timeZone: company.timeZone,
    internationalGoods: driver?.internationalGoods ?? false,
});
