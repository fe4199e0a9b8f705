export * from '@/services/planning/PlanCollection';
