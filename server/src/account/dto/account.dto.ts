import { ApiProperty, PickType } from '@nestjs/swagger';
import { SignInDto } from '../../auth/dto/auth.dto';
import { PlannedRouteDto } from '../../planned-routes/dto/planned-route.dto';
import { ProfileDto } from '../../profile/dto/profile.dto';

export class DeleteAccountDto extends PickType(SignInDto, ['password']) {}

/** The response also contains one array for each entry of `EXPORTED_TABLES`. */
export class ExportDto {
  @ApiProperty({ format: 'date-time' })
  exportedAt!: string;

  @ApiProperty({ type: ProfileDto })
  profile!: ProfileDto;

  @ApiProperty({
    type: 'array',
    items: { type: 'object', additionalProperties: true },
    description: 'Each a TripDto with `trackPoints` in place of `track`.',
  })
  trips!: object[];

  @ApiProperty({ type: [PlannedRouteDto] })
  plannedRoutes!: PlannedRouteDto[];
}
