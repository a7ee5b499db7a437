import { preparePublicDirectories, runExpoCli } from './web/expo';

preparePublicDirectories();
runExpoCli('start', ...process.argv.slice(2));
