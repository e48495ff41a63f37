import { randomInt } from 'node:crypto';
import { program } from 'commander';
import { wholeNumber } from '../support/arguments.js';
import { simulate } from './simulation.js';

const FAULTS_SHOWN = 20;

const { seed, commands } = program
  .description('Drives a real server with random commands, and audits it throughout')
  .option('--seed <number>', 'repeats an earlier run', wholeNumber, randomInt(1_000_000))
  .option('--commands <number>', 'how many to send', wholeNumber, 100_000)
  .parse()
  .opts();

console.log(`Simulating with --seed ${seed} --commands ${commands}`);
const seconds = () => Math.round(performance.now() / 1000);
const onAudit = ({ sent, now }) =>
  console.log(`Audited ${sent} commands, to ${now} (${seconds()} s)`);
const { faults, sent, ...summary } = await simulate({ seed, commands, onAudit });

console.dir(summary, { sorted: true });
console.log(
  [...faults.slice(0, FAULTS_SHOWN), `${faults.length} faults in ${sent} commands`].join('\n'),
);
process.exitCode = faults.length > 0 ? 1 : 0;
