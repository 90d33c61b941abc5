import { startPanelServer } from '../../../dev/panelServer';
import { startStack } from '../../../dev/stack';

const stack = await startStack({ storage: 'memory' });
const panel = await startPanelServer(stack, []);
process.on('disconnect', () => process.exit());
process.send?.({ apiUrl: stack.url, panelUrl: panel.url });
