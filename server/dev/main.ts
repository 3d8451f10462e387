import { createApp } from '../src/create-app.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { createDatabaseIfMissing } from './databases.js';
import { createDevConfig, DEV_DATABASE_URL } from './dev-config.js';
import { fakePurchaseVerifier } from './fake-purchase-verifier.js';
import { startMailCatcher } from './mail-catcher.js';

try {
  await createDatabaseIfMissing(DEV_DATABASE_URL);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.log(
    `PostgreSQL at DATABASE_URL is unavailable (${message || code}); the app runs as a guest.`,
  );
  process.exit(0);
}
await migrateDatabase(DEV_DATABASE_URL);

const { smtpUrl } = await startMailCatcher(({ to, subject, code }) => {
  console.log(code ? `Sign-in code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
});
const config = createDevConfig({ SMTP_URL: smtpUrl, ...process.env });
const app = await createApp(config, fakePurchaseVerifier);
app.enableShutdownHooks();
await app.listen(config.PORT);
console.log(`The server listens on port ${config.PORT} of every network interface.`);
