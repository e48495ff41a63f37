import { Argument, Option, program } from 'commander';
import { wholeNumber } from '../support/arguments.js';
import { BLOWS } from './blows.js';
import { drill } from './drill.js';

const ALL = Object.keys(BLOWS);

program
  .description('Crashes a server under load, and checks that nothing was lost or doubled')
  .addArgument(new Argument('[blows...]', 'what befalls it').choices(ALL).default(ALL, 'all'))
  .addOption(new Option('--database <name>', 'only this one').choices(['sqlite', 'postgres']))
  .option('--times <number>', 'how often each blow falls', wholeNumber, 200)
  .parse();
const { database: only, times } = program.opts();

for (const blow of program.processedArgs[0]) {
  for (const database of BLOWS[blow].databases.filter((name) => name === (only ?? name))) {
    const { acknowledged, retried } = await drill({ blow, database, times });
    console.log(
      `${blow} × ${times} on ${database}: ${acknowledged} requests acknowledged, ${retried} sent again, none lost or doubled`,
    );
  }
}
