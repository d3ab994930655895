import { App } from '@tachomira/mobile/app/app.js';
import { registerRootComponent } from 'expo';

registerRootComponent(App);
