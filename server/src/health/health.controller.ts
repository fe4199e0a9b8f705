import { Controller, Get } from '@nestjs/common';
import { ApiOkResponse, ApiProperty } from '@nestjs/swagger';
import { SkipThrottle } from '@nestjs/throttler';
import { Public } from '../common/public.decorator';
import { DatabaseService } from '../database/database.service';

class HealthDto {
  @ApiProperty({ enum: ['ok'] })
  status!: 'ok';
}

@Public()
@SkipThrottle()
@Controller('health')
export class HealthController {
  constructor(private readonly database: DatabaseService) {}

  /** Returns 503 through `ApiErrorFilter` while PostgreSQL is unreachable. */
  @Get()
  @ApiOkResponse({ type: HealthDto })
  async getHealth(): Promise<HealthDto> {
    await this.database.query('SELECT 1');
    return { status: 'ok' };
  }
}
