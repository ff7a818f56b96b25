/** Usage: servePreview <port>. Serves the exported preview to the end-to-end tests. */
import { startStaticServer } from './staticServer';

void startStaticServer('dev/dist', Number(process.argv[2]));
