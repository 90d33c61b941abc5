import { startPanelServer } from '../../../dev/panelServer';
import { startStack } from '../../../dev/stack';

const stack = await startStack({ storage: 'memory', config: { port: Number(process.argv[2]) } });
const panel = await startPanelServer(stack, []);
process.on('disconnect', () => process.exit());
process.send?.({ apiUrl: stack.url, panelUrl: panel.url });
