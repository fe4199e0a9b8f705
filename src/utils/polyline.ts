export * from '@rules/polyline';
