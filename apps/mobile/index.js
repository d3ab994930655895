import { registerRootComponent } from 'expo';
import { App } from './app/app';
import { usbCardReader } from './lib/card-reader';

registerRootComponent(function Tachomira() {
    return <App cardReader={usbCardReader} />;
});
