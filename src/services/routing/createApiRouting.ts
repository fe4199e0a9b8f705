export * from '@/services/planning/createApiRouting';
