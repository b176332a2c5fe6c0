import { execFile, type ExecFileException } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { HttpError } from '../../../http/http-error.ts';
import type { ReaderOutput, Worksheet } from './worksheet.ts';

const READER_PATH = join(import.meta.dirname, 'reader-process.ts');
const READER_TIMEOUT_MS = 20_000;
const MAX_READER_HEAP_MB = 96;
const MAX_OUTPUT_BYTES = 8_000_000;

/** A signal means the timeout or the heap limit. */
function hasExceededLimit({ signal, code }: ExecFileException): boolean {
  return Boolean(signal) || code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER';
}

/** Parses in a child process, so that a costly file can neither block the event loop nor exhaust the server's heap. */
export async function readWorksheet(bytes: Buffer, worksheetIndex: number | undefined): Promise<Worksheet> {
  const execution = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_READER_HEAP_MB}`, READER_PATH, String(worksheetIndex ?? '')],
    { env: {}, timeout: READER_TIMEOUT_MS, maxBuffer: MAX_OUTPUT_BYTES },
  );
  // The write fails only when the process has exited, which `execution` reports.
  execution.child.stdin?.on('error', () => undefined).end(bytes);

  const { stdout } = await execution.catch((error: ExecFileException) => {
    if (!hasExceededLimit(error)) throw error;
    throw new HttpError('sheet_too_large', `Reader exceeded a limit: signal=${error.signal}, code=${error.code}`);
  });
  const output: ReaderOutput = JSON.parse(stdout);
  if ('errorCode' in output) throw new HttpError(output.errorCode, output.message);
  return output;
}
