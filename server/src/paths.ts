import path from 'node:path';

// This module runs from server/src, or bundled from server/dist: one level below either way.
const SERVER_FOLDER = path.join(import.meta.dirname, '..');

export const SAMPLES_FOLDER = path.join(SERVER_FOLDER, 'samples');
export const WEB_APP_FOLDER = path.join(SERVER_FOLDER, '..', 'app', 'dist');
