import { ApiProperty, PartialType } from '@nestjs/swagger';
import {
  type Appearance,
  APPEARANCES,
  DISTANCE_UNITS,
  type DistanceUnits,
  TRACKING_MODES,
  type TrackingMode,
} from '@rules/account';
import { AVOIDABLE_FEATURES, type AvoidableFeature } from '@rules/avoidances';
import type { EditTimes } from '@rules/fieldEdits';
import { MAX_PLACE_LABEL_LENGTH } from '@rules/limits';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type SavedPlace,
} from '@rules/preferences';
import { REGION_CODES } from '@rules/regions';
import { ApiEditTimes } from '../../sync/dto/api-edit-times.decorator';

class SavedPlaceDto implements SavedPlace {
  @ApiProperty({ maxLength: MAX_PLACE_LABEL_LENGTH })
  name!: string;

  @ApiProperty({ maxLength: MAX_PLACE_LABEL_LENGTH })
  area!: string;

  @ApiProperty({ minimum: -90, maximum: 90 })
  lat!: number;

  @ApiProperty({ minimum: -180, maximum: 180 })
  lon!: number;
}

/** `createRecordParser` validates an update against these `ApiProperty` schemas. */
class PreferenceFields implements Preferences {
  @ApiProperty({ enum: TRACKING_MODES })
  trackingMode!: TrackingMode;

  @ApiProperty()
  autoDetect!: boolean;

  @ApiProperty({ enum: DISTANCE_UNITS })
  units!: DistanceUnits;

  @ApiProperty({ enum: APPEARANCES })
  appearance!: Appearance;

  @ApiProperty({
    type: String,
    nullable: true,
    pattern: `^(${REGION_CODES.join('|')})$`,
  })
  homeRegion!: string | null;

  @ApiProperty({ type: SavedPlaceDto, nullable: true })
  homePlace!: SavedPlaceDto | null;

  @ApiProperty({ type: SavedPlaceDto, nullable: true })
  workPlace!: SavedPlaceDto | null;

  @ApiProperty({
    enum: AVOIDABLE_FEATURES,
    enumName: 'AvoidableFeature',
    isArray: true,
    maxItems: AVOIDABLE_FEATURES.length,
  })
  routeAvoidances!: AvoidableFeature[];
}

export class ProfileDto extends PreferenceFields {
  @ApiProperty({ description: 'The `sub` of the access token.' })
  id!: string;

  @ApiProperty()
  email!: string;

  @ApiProperty({ format: 'date-time' })
  createdAt!: string;

  @ApiProperty({
    format: 'date-time',
    description: 'The latest of `editTimes`, or the Unix epoch.',
  })
  updatedAt!: string;

  @ApiEditTimes(DEFAULT_PREFERENCES, { isRequired: true })
  editTimes!: EditTimes<Preferences>;

  @ApiProperty({
    format: 'date-time',
    description:
      'The time of this response. Clients derive the clock offset of their edit times from it.',
  })
  serverTime!: string;

  @ApiProperty({ description: 'Changes only through the quote routes.' })
  quotesOptIn!: boolean;

  @ApiProperty({ type: String, format: 'date-time', nullable: true })
  optInAt!: string | null;
}

export class UpdateProfileDto extends PartialType(PreferenceFields) {
  @ApiProperty({
    format: 'date-time',
    description:
      'The edit time of each field in the body that `editTimes` omits.',
  })
  updatedAt!: string;

  @ApiEditTimes(DEFAULT_PREFERENCES, { isRequired: false })
  editTimes?: EditTimes<Preferences>;
}
