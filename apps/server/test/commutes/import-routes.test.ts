import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { readGtfsFeed } from '../../dev/matatu-routes/read-gtfs-feed.ts';
import { normalizeRouteName, normalizeStopName } from '../../dev/matatu-routes/normalize-names.ts';

const FEED = {
  'routes.txt': '\ufeffroute_short_name,route_id\r\n046P,R1\r\n',
  'trips.txt': 'route_id,trip_id\nR1,MORNING\nR1,EVENING\n',
  'stops.txt': 'stop_id,stop_name,stop_lat,stop_lon\nA,"Yaya, Centre",-1.29,36.78\nB,Congo,-1.28,36.75\nC,Unused,0,0\n',
  'stop_times.txt': 'trip_id,stop_id,stop_sequence\nMORNING,A,10\nMORNING,B,9\nEVENING,B,1\nEVENING,A,2\n',
};

async function readFeed(files) {
  await using directory = await mkdtempDisposable(join(tmpdir(), 'gtfs-'));
  await Promise.all(Object.entries(files).map(([name, text]) => writeFile(join(directory.path, name), text)));
  return await readGtfsFeed(directory.path);
}

it('reads each distinct stop sequence of a route once, in order', async () => {
  expect(await readFeed(FEED)).toEqual({
    stops: [
      { name: 'Yaya, Centre', lat: -1.29, lng: 36.78 },
      { name: 'Congo', lat: -1.28, lng: 36.75 },
    ],
    trips: [{ route: '46P', stopIndexes: [1, 0] }],
  });
});

it('refuses a trip of an unknown route', async () => {
  await expect(readFeed({ ...FEED, 'trips.txt': 'route_id,trip_id\nR2,MORNING\n' })).rejects.toThrow('route_id=R2');
});

it.each([
  ['046P', '46P'],
  ['0027', '27'],
  ['11_2', '11'],
  ['3560_2', '35/60'],
  ['1961Kd', '19/61K'],
  ['19C2', '19C'],
  ['33UTW', '33'],
  ['3U/3', '3U/3'],
  ['102', '102'],
])('normalizes the route name %s to %s', (feedName, expectedName) => {
  expect(normalizeRouteName(feedName)).toBe(expectedName);
});

it.each([
  ['nyambura stage', 'Nyambura'],
  ['Sugar  Board/ Shell', 'Sugar Board / Shell'],
  ['Stage mpya', 'Stage mpya'],
])('normalizes the stop name "%s" to "%s"', (feedName, expectedName) => {
  expect(normalizeStopName(feedName)).toBe(expectedName);
});
