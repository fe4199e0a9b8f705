import type { ApiClient } from '../../testing/api-client';
import type { RouteListDto } from '../dto/route-list.dto';
import type { RouteRequestDto } from '../dto/route-request.dto';

export async function postRoutes(
  api: ApiClient,
  request: RouteRequestDto,
): Promise<RouteListDto> {
  const response = await api.post('/routes').send(request).expect(200);
  return response.body as RouteListDto;
}
