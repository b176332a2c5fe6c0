import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { CommandError, runCommand } from '../../src/run-command.ts';
import { readGtfsFeed } from './read-gtfs-feed.ts';

const OUTPUT_PATH = join(import.meta.dirname, '../../src/modules/commutes/matatu-routes.json');

/** One record on each line, so that the changes of a newer feed can be reviewed. */
function formatRecords(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]`;
}

await runCommand(async () => {
  const [directory, yearText = '', name = 'Digital Matatus'] = process.argv.slice(2);
  if (!directory || !/^\d{4}$/.test(yearText)) {
    throw new CommandError('Usage: npm run import-routes -- GTFS_DIRECTORY SURVEY_YEAR [SOURCE_NAME]');
  }

  const { stops, trips } = await readGtfsFeed(directory);
  const source = JSON.stringify({ name, year: Number(yearText) });
  await writeFile(
    OUTPUT_PATH,
    `{"source":${source},"stops":${formatRecords(stops)},"trips":${formatRecords(trips)}}\n`,
  );
  console.log(`Imported ${trips.length} trips and ${stops.length} stops.`);
});
