export * from '@/services/planning/RoutingService';
