import { createStore } from '@/lib/store';

/** While it is true no player may start, since on an iPhone that ends the recording and loses it. */
export const isRecording = createStore(false);
