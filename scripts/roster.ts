import { parseArgs } from 'node:util';
import { checkRoster } from '../src/csv/roster/check';
import { readRoster } from '../src/csv/roster/read';
import { atRow, describeRowProblem } from '../src/i18n/csvProblems';
import { readTextAt, runCommand } from './csvCommand';

const USAGE = 'Usage: npm run -s roster -- FILE';

void runCommand(async () => {
  const [path, ...extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!path || extra.length > 0) throw new Error(USAGE);

  const rows = checkRoster(readRoster(await readTextAt(path)), []);
  const problems = rows
    .filter((row) => row.status === 'problem')
    .flatMap(({ typed, problems }) =>
      problems.map((problem) => atRow(typed.row, describeRowProblem(problem))),
    );
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return { players: rows.filter((row) => row.status === 'new').map(({ player }) => player) };
});
