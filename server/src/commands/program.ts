import { Command } from 'commander';

const SETTINGS_HELP = `
Settings come from the environment:
  DATA_DIR      the folder that holds exams.sqlite (./data)
  DATABASE_URL  a PostgreSQL database, in place of SQLite`;

const IMPORT_HELP = `
One row is one question, under these columns (English names work too):
  banca, ano, prova, área, enunciado, A, B, C, D, E, gabarito
A file of notices has banca, ano, título and assuntos.
If any row of any file is bad, each one is listed and nothing is changed.`;

/** Each command loads its code when it runs, so that none waits for another's libraries. */
export function createProgram(): Command {
  const program = new Command('public-service-exams')
    .description('Question bank and mock tests for public-service exams')
    .showHelpAfterError('Add --help to see how it is used.')
    .addHelpText('afterAll', SETTINGS_HELP);

  program
    .command('import')
    .description('load questions or notices')
    .argument('<files...>', 'CSV, XLSX or JSON files')
    .option('--dry-run', 'check the files and count the changes, without saving them')
    .addHelpText('after', IMPORT_HELP)
    .action(async (files: string[], { dryRun = false }: { dryRun?: boolean }) => {
      const { runImport } = await import('./importCommand');
      await runImport(files, dryRun);
    });

  return program;
}
