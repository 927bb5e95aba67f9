import { readdir, readFile, stat } from 'node:fs/promises';
import { errorCode, OperatorError } from './errors';

const FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file or folder',
  EISDIR: 'it is a folder',
  ENOTDIR: 'it is not a folder',
  EACCES: 'permission was denied',
};

/** Those in which spreadsheets save English. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'windows-1252', 'mac-roman'];

const explain =
  (path: string) =>
  (error: unknown): never => {
    const fault = FAULTS[errorCode(error)];
    throw fault ? new OperatorError(`Cannot read ${path}: ${fault}.`) : error;
  };

export const listFolder = (folder: string): Promise<string[]> => readdir(folder).catch(explain(folder));

export async function readBytes(file: string, megabytes: number): Promise<Buffer> {
  const { size } = await stat(file).catch(explain(file));
  if (size > megabytes * 2 ** 20) throw new OperatorError(`${file} is over the limit of ${megabytes} MB.`);
  return readFile(file).catch(explain(file));
}

/** A text file in whichever encoding it was saved. The libraries load here, since most commands read no file. */
export async function readTextFile(file: string, megabytes: number): Promise<string> {
  const bytes = await readBytes(file, megabytes);
  const [{ chardet }, { default: iconv }] = await Promise.all([import('jschardet'), import('iconv-lite')]);
  const found = chardet.detect(bytes, { includeEncodings: ENCODINGS, maxBytes: bytes.length + 1 });
  const encoding = found.encoding?.replace(/-SIG$/i, '') ?? '';
  if (!iconv.encodingExists(encoding)) throw new OperatorError(`Cannot read ${file}: it is not a text file.`);
  return iconv.decode(bytes, encoding);
}
