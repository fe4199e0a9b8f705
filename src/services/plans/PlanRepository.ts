export * from '@/services/planning/PlanRepository';
