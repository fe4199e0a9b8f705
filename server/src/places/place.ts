import type { PlaceDto } from './dto/place.dto';

export interface Place extends PlaceDto {
  /** From 0 for a corner shop to 1 for a city. */
  importance: number;
}

export interface ImportedPlace extends Place {
  /** Other names by which the place is found, such as a road number or a category. */
  aliases: string[];
  /** Its street, district, town and postcode, which narrow a search by name. */
  context: string[];
}
