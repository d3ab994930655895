import { verifyFile } from '@tachomira/tachograph/verify';
import { workerData } from 'piscina';

export default (bytes) => verifyFile(bytes, workerData.roots);
