import { CommandRunner, Option } from 'nest-commander';
import type { RegionCode } from '@rules/regions';
import { formatNote } from './format-report';
import {
  CHECK_NAMES,
  type CheckName,
  enforceChecks,
  type FailedCheck,
} from './import-check';
import { parseChoice, parseRegionCode } from './parse-options';
import { createProgressPrinter, type ProgressListener } from './progress';

export interface RegionImportFlags {
  region: RegionCode;
  allow?: CheckName[];
  dryRun?: boolean;
}

/** `PreparedImport` is the data that has been read and validated, but not written. */
export interface PreparedImport {
  reportLines: string[];
  /** `failedChecks` lists the checks that failed against the region's current data. */
  failedChecks: FailedCheck[];
  /** `save` writes the data in one transaction and returns the last line of the report. */
  save: () => Promise<string>;
}

/**
 * `RegionImportCommand` is the base class of the commands that replace one region's data with the
 * contents of files.
 */
export abstract class RegionImportCommand<
  Flags extends RegionImportFlags,
> extends CommandRunner {
  async run(files: string[], flags: Flags): Promise<void> {
    const { reportLines, failedChecks, save } = await this.prepareImport(
      files,
      flags,
      createProgressPrinter(),
    );
    printLines(reportLines);
    printLines(enforceChecks(failedChecks, flags.allow).map(formatNote));
    printLines([
      flags.dryRun ? `Dry run: ${flags.region} is unchanged` : await save(),
    ]);
  }

  protected abstract prepareImport(
    files: string[],
    flags: Flags,
    onProgress: ProgressListener,
  ): Promise<PreparedImport>;

  @Option({
    flags: '--region <code>',
    description: 'GB or a state, such as US-CA',
    required: true,
  })
  parseRegion(text: string): RegionCode {
    return parseRegionCode(text);
  }

  @Option({
    flags: '--allow <check>',
    description: `import although a check fails: ${CHECK_NAMES.join(', ')}; repeat for each`,
  })
  parseAllow(text: string, earlierNames: CheckName[] = []): CheckName[] {
    return [...earlierNames, parseChoice('--allow', CHECK_NAMES, text)];
  }

  @Option({
    flags: '--dry-run',
    description: 'print the report and change nothing',
  })
  parseDryRun(): boolean {
    return true;
  }
}

function printLines(lines: string[]): void {
  process.stdout.write(lines.map((line) => `${line}\n`).join(''));
}
