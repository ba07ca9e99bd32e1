import { runOnTemporaryDatabase } from './backend';
import { runScript } from './commands';

runScript(() => runOnTemporaryDatabase(['flask db check']));
