import { Command, CommandRunner, Option } from 'nest-commander';
import type { RegionCode } from '@rules/regions';
import { parseRegionCode } from '../../file-import/parse-options';
import { HotspotsService } from '../../hotspots/hotspots.service';

@Command({
  name: 'export-hotspots',
  description: 'Print the hotspots file that score-route and replay-track read',
})
export class ExportHotspotsCommand extends CommandRunner {
  constructor(private readonly hotspots: HotspotsService) {
    super();
  }

  async run(
    _arguments: string[],
    flags: { region: RegionCode },
  ): Promise<void> {
    const region = await this.hotspots.loadRegion(flags.region);
    if (!region) throw new Error(`region ${flags.region} has no crash data`);
    process.stdout.write(`${JSON.stringify({ regions: [region] })}\n`);
  }

  @Option({
    flags: '--region <code>',
    description: 'GB or a state, such as US-CA',
    required: true,
  })
  parseRegion(text: string): RegionCode {
    return parseRegionCode(text);
  }
}
