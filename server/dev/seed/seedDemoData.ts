import { runDueJobs } from '../../src/jobs/jobRunner.ts';
import { MODULES } from '../../src/modules/index.ts';
import type { DevApp } from '../buildDevApp.ts';
import { loadDevState, updateDevState } from '../devState.ts';
import { resetDevContext } from '../resetDevContext.ts';
import { getIllustratedSources, readPhotoSources } from './listingSources.ts';
import { seedChats } from './seedChats.ts';
import { setHoursAgo } from './seedContext.ts';
import { seedDiscovery } from './seedDiscovery.ts';
import { seedFit } from './seedFit.ts';
import { seedListings } from './seedListings.ts';
import { seedMembers } from './seedMembers.ts';
import { seedModeration } from './seedModeration.ts';
import { seedOrders } from './seedOrders.ts';
import { seedSelling } from './seedSelling.ts';
import { seedEndedShow, seedShows } from './seedShows.ts';
import { seedWallets } from './seedWallets.ts';

const SEED_STEPS = [
  seedFit,
  seedDiscovery,
  seedOrders,
  seedWallets,
  // Its sale is older than the chats, and the inbox is ordered by message id.
  seedEndedShow,
  seedChats,
  seedShows,
  seedModeration,
  seedSelling,
];

async function seedDemoData(
  devApp: DevApp,
  photoDirectory: string | undefined,
): Promise<void> {
  const sources = photoDirectory
    ? await readPhotoSources(photoDirectory)
    : getIllustratedSources();
  const members = await seedMembers(devApp);
  const items = await seedListings(devApp, members, sources);

  for (const runStep of SEED_STEPS) {
    await runStep({ ...devApp, members, items });
    setHoursAgo(devApp, 0);
  }

  await runDueJobs(devApp.context, MODULES);
}

/** Seeds an empty database. An interrupted seed starts again. */
export async function seedDemoDataOnce(
  devApp: DevApp,
  photoDirectory: string | undefined,
): Promise<void> {
  const { pool } = devApp.context;
  const { seedStatus } = await loadDevState(pool);
  const { rowCount: userCount } = await pool.query('SELECT FROM users LIMIT 1');

  if (userCount !== 0 && seedStatus !== 'started') {
    return;
  }

  console.log(
    'Creating the demo data, which takes a moment on the first start…',
  );
  await updateDevState(pool, { seedStatus: 'started' });
  await resetDevContext(devApp.context);
  await seedDemoData(devApp, photoDirectory);
  await updateDevState(pool, { seedStatus: 'finished', clockOffsetMs: 0 });
}
