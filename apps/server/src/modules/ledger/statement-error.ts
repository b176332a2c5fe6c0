import { CommandError } from '../../run-command.ts';

/** Thrown before any row is applied, so the statement is refused whole. */
export class StatementError extends CommandError {
  readonly lineNumber: number;

  constructor(lineNumber: number, cause: string) {
    super(`The statement was refused and nothing was changed.\nLine ${lineNumber}: ${cause}`);
    this.lineNumber = lineNumber;
  }
}
