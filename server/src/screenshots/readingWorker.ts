// A thread that answers each picture with its messages.
import { parentPort } from 'node:worker_threads';
import type { Picture } from './picture';
import { readPicture } from './readPicture';
import { startRecognition } from './recognition';

const recognise = await startRecognition();
parentPort?.on('message', async (picture: Picture) => {
  parentPort?.postMessage(await readPicture(picture, recognise));
});
