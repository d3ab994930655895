import { Platform } from 'react-native';
import { nativeCardReader } from '../../modules/card-reader';
import { createCardReader } from './create-card-reader';
import { createSmartCardPort } from './smart-card-port';
import { createUsbPort } from './usb-port';

const createPort = Platform.OS === 'ios' ? createSmartCardPort : createUsbPort;

export const usbCardReader = createCardReader(
    nativeCardReader && createPort(nativeCardReader),
);
