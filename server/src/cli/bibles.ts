import { BOOKS, chapterCount } from '@mens-social/core/scripture/books';
import { countOf } from '@mens-social/core/text';
import { textSchema } from '@mens-social/core/wire';
import type { Command } from 'commander';
import { z } from 'zod';
import { loadLibrary, SHIPPED } from '../bibles/library';
import { removeBible, setDefaultBible, storeBible } from '../bibles/store';
import { readUsfmFolder } from '../bibles/usfm-folder';
import { printLine, printTable, refuseImport, type OutputOptions } from './output';
import { withContext } from './with-context';

const labelsSchema = z.object({
  code: z
    .string()
    .regex(/^[a-z][a-z\d-]{1,11}$/i, 'The code must be 2 to 12 letters and digits, such as BSB.')
    .toUpperCase(),
  name: textSchema('The name', 60),
  notice: textSchema('The notice', 1000),
});

async function importBible(folder: string, options: unknown): Promise<void> {
  const { data: labels, error } = labelsSchema.safeParse(options);
  if (error) refuseImport(error.issues.map(({ message }) => message));
  await withContext(async (ctx) => {
    const { books, leftOut } = await readUsfmFolder(folder);
    if (!books.size) refuseImport(leftOut);
    const replaced = await storeBible(ctx, labels, books);
    const chapters = [...books.values()].flat().filter((verses) => verses.length);
    const size = `${countOf(books.size, 'book')}, ${countOf(chapters.flat().length, 'verse')}`;
    printLine(`${replaced ? 'Replaced' : 'Imported'} ${labels.name} (${labels.code}): ${size}.`);
    if (leftOut.length) printLine('Left out:');
    for (const line of leftOut) printLine(`  ${line}`);
    const lacking = BOOKS.reduce((sum, book) => sum + chapterCount(book), 0) - chapters.length;
    if (lacking) printLine(`The WEB stands in for the ${countOf(lacking, 'chapter')} that it lacks.`);
  });
}

async function listBibles(options: OutputOptions): Promise<void> {
  const { bibles, byDefault } = await withContext((ctx) => loadLibrary(ctx.db));
  const rows = bibles.map((bible) => {
    const { code, name, notice } = bible;
    const shipped = SHIPPED.bibles.includes(bible);
    const books = BOOKS.filter((book) => shipped || bible.book(book).flat().length > 0).length;
    return { code, name, notice, books, source: shipped ? 'shipped' : 'imported', default: bible === byDefault };
  });
  printTable(
    rows,
    {
      Code: (row) => row.code,
      Name: (row) => row.name,
      Books: (row) => row.books,
      Source: (row) => row.source,
      Default: (row) => (row.default ? 'yes' : ''),
      Notice: (row) => row.notice,
    },
    options,
  );
}

export function addBibleCommands(program: Command): void {
  const bibles = program.command('bibles').description('manage the translations that members choose from');
  bibles
    .command('import')
    .description('store a translation from its USFM files, and list what had to be left out')
    .argument('<folder>', 'with one .usfm or .sfm file for each book')
    .requiredOption('--code <code>', 'the label beside each reference, such as BSB; the same code replaces')
    .requiredOption('--name <name>', 'such as "Berean Standard Bible"')
    .requiredOption('--notice <text>', 'its copyright line, which the app shows')
    .action(importBible);
  bibles
    .command('list')
    .description('show every translation, and which is the default')
    .option('--json', 'print every field in full, as JSON')
    .action(listBibles);
  bibles
    .command('default')
    .description('set the translation of the members who have not chosen one')
    .argument('<code>', 'such as KJV')
    .action(async (code: string) => {
      const { name } = await withContext((ctx) => setDefaultBible(ctx, code));
      printLine(`The default is now the ${name}.`);
    });
  bibles
    .command('remove')
    .description('delete an imported translation; those who chose it get the default')
    .argument('<code>')
    .action(async (code: string) => {
      const { name } = await withContext((ctx) => removeBible(ctx, code));
      printLine(`Removed the ${name}.`);
    });
}
