import type {
  NavigatorScreenParams,
  RouteProp,
} from '@react-navigation/native';

import type { Hotspot, ScoredRoute } from '@scoring';

import type { RankedRoute } from '@/services/planning/rankRoutes';
import type {
  RouteSearchResult,
  WaypointSlot,
} from '@/services/planning/RouteSearch';
import type { RouteOption } from '@/services/planning/RoutingService';

export type PlaceSearchTarget =
  WaypointSlot | { kind: 'home' } | { kind: 'work' };

export type TabParams = {
  Plan: undefined;
  Trips: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParams = {
  Welcome: undefined;
  SignIn: { email: string } | undefined;
  SignUp: { email: string } | undefined;
  PasswordReset: { email: string };
  Permissions: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceSearch: PlaceSearchTarget;
  Directions: { result: RouteSearchResult; selected: RankedRoute };
  ScoreDetails: {
    score: ScoredRoute;
    datasetVersion?: string | null;
    route?: RouteOption;
    routes?: RouteOption[];
  };
  Hotspot: { hotspot: Hotspot };
  Trip: { tripId: string };
  LiveDrive: undefined;
  Quotes: undefined;
  QuoteRequest: { requestId: string };
  Coverage: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
