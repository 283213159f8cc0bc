import {
  createDatabaseIfMissing,
  createTestDatabaseUrl,
  dropDatabase,
} from '../../dev/databaseSetup.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = createTestDatabaseUrl();

  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  project.provide('templateDatabaseUrl', templateUrl);

  return () => dropDatabase(templateUrl);
}
