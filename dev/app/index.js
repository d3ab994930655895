import { App } from '@tachomira/mobile/app/app.js';
import { useSession } from '@tachomira/mobile/lib/session/index.js';
import { registerRootComponent } from 'expo';
import { DevPanel } from './dev-panel.js';
import { scriptedReader } from './scripted-reader.js';
import { followBackendSettings } from './switch-backend.js';

followBackendSettings();

registerRootComponent(function DevApp() {
    const isMember = useSession((session) => Boolean(session.companyId));

    return <App cardReader={scriptedReader}>{isMember && <DevPanel />}</App>;
});
