import { createContext } from 'react';

/** Who is recording, and where. Each is set only where this phone offers more than one. */
interface Recorder {
  name?: string;
  facilityName?: string;
}

export const NO_RECORDER: Recorder = {};

export const RecorderContext = createContext(NO_RECORDER);
