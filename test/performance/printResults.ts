/** Prints the last Reassure run. Reassure itself prints only a comparison with a baseline. */
import { readFileSync } from 'node:fs';

const [, ...lines] = readFileSync('.reassure/current.perf', 'utf8').trim().split('\n');

const rows = lines.map((line) => {
  const { name, meanDuration, stdevDuration, meanCount } = JSON.parse(line);
  return {
    name,
    'mean ms': Number(meanDuration.toFixed(1)),
    'stdev ms': Number(stdevDuration.toFixed(1)),
    count: Number(meanCount.toFixed(1)),
  };
});
console.table(rows);
