import { copyCanvasKit, runExpoCli } from './web/expo';

copyCanvasKit();
runExpoCli('start', ...process.argv.slice(2));
