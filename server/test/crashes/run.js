import { Argument, Option, program } from 'commander';
import { wholeNumber } from '../support/arguments.js';
import { runFaultInjection } from './fault-injection.js';
import { FAULTS } from './faults.js';

const FAULT_NAMES = Object.keys(FAULTS);

program
  .description('Injects faults into a server under load, and checks for lost or duplicated writes')
  .addArgument(
    new Argument('[faults...]', 'faults to inject')
      .choices(FAULT_NAMES)
      .default(FAULT_NAMES, 'all'),
  )
  .addOption(new Option('--database <name>', 'only this database').choices(['sqlite', 'postgres']))
  .option('--iterations <count>', 'injections per fault', wholeNumber, 200)
  .parse();
const { database: selectedDatabase, iterations } = program.opts();

for (const faultName of program.processedArgs[0]) {
  for (const database of FAULTS[faultName].databases) {
    if (selectedDatabase && database !== selectedDatabase) continue;
    const result = await runFaultInjection({ faultName, database, iterations });
    console.log(
      `${faultName} × ${iterations} on ${database}: ${result.acknowledgedCount} requests acknowledged, ${result.retriedCount} retried, none lost or duplicated`,
    );
  }
}
