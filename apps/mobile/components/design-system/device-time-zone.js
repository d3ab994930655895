import { useCalendars } from 'expo-localization';
import { createContext, useContext } from 'react';

const DeviceTimeZone = createContext('UTC');

/** Asks the device once for the whole app, and again when the driver crosses into another zone. */
export function DeviceTimeZoneProvider({ children }) {
    const [{ timeZone }] = useCalendars();
    return (
        <DeviceTimeZone value={timeZone ?? 'UTC'}>{children}</DeviceTimeZone>
    );
}

export const useDeviceTimeZone = () => useContext(DeviceTimeZone);
