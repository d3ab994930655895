/** What needs a manager's attention. */
export function FleetColumn() {
    return null;
}
