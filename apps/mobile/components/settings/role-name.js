export const roleName = ({ role, driverId }, t) =>
    t(`settings.roles.${role === 'manager' && driverId ? 'both' : role}`);
