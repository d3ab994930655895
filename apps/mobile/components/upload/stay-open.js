import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { reportError } from '../../lib/crash-reports';

/** A phone that locks itself stops sending. Returns the function that lets it sleep again. */
export function stayOpen(tag) {
    activateKeepAwakeAsync(tag).catch(reportError);

    return () => deactivateKeepAwake(tag).catch(reportError);
}
