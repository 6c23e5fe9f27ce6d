import {readdir, readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import path from 'node:path';
import {claimNewContent} from '../db/contentLedger.js';
import {parsePlanFile} from './planFile.js';
import {lessons, plans} from './tables.js';

const PLANS_DIRECTORY = path.join(
  path.dirname(
    createRequire(import.meta.url).resolve('@threefold/content/package.json'),
  ),
  'plans',
);

async function readPlanFile(fileName) {
  const source = await readFile(path.join(PLANS_DIRECTORY, fileName), 'utf8');
  return {
    key: path.basename(fileName, '.md'),
    ...parsePlanFile(source, fileName),
  };
}

/** Returns `{key, plan, lessons}` for each file in content/plans. */
export async function readShippedPlans() {
  const fileNames = await readdir(PLANS_DIRECTORY);
  return Promise.all(
    fileNames.filter((name) => name.endsWith('.md')).map(readPlanFile),
  );
}

/** Publishes each of `planFiles` whose key this database has never loaded. */
export async function loadPlans(db, planFiles) {
  await db.transaction(async (transaction) => {
    const newKeys = await claimNewContent(
      transaction,
      'plan',
      planFiles.map(({key}) => key),
    );
    for (const file of planFiles.filter(({key}) => newKeys.includes(key))) {
      const [{planId}] = await transaction
        .insert(plans)
        .values({...file.plan, key: file.key, status: 'published'})
        .returning({planId: plans.id});
      await transaction
        .insert(lessons)
        .values(file.lessons.map((lesson) => ({...lesson, planId})));
    }
  });
}
