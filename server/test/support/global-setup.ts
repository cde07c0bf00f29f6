import { execFileSync } from 'node:child_process';
import type { TestProject } from 'vitest/node';
import {
  createTemporaryDatabase,
  getDatabaseName,
} from '../../dev/database-admin.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const { url, drop } = await createTemporaryDatabase();
  execFileSync('npm', ['run', 'migrate'], {
    env: { ...process.env, DATABASE_URL: url },
  });
  project.provide('templateDatabaseName', getDatabaseName(url));
  return drop;
}
