import { runOnTemporaryDatabase } from './backend';
import { runScript } from './commands';

runScript(() => runOnTemporaryDatabase(['flask load-demo', 'python -m dev.fake_api.record']));
