// Where `npm run db:generate` finds the schema and keeps the migrations.

import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: 'packages/mobile/src/db/schema/*.ts',
  out: 'packages/mobile/src/db/migrations',
  breakpoints: false,
});
