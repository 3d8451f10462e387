import { parseConfig } from './config/config.js';
import { createApp } from './create-app.js';

const config = parseConfig(process.env);
const app = await createApp(config);
app.enableShutdownHooks();
await app.listen(config.PORT);
