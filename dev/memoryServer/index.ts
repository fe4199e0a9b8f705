export { FAULTS, FaultSwitch, type Fault } from './FaultSwitch';
export { MemoryServer } from './MemoryServer';
