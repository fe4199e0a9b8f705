import {
  useState,
  useSyncExternalStore,
  type CSSProperties,
  type ReactElement,
  type ReactNode,
} from 'react';

import {
  FAKE_INSURER_PROFILES,
  INSURER_BEHAVIORS,
} from '../insurers/insurerCatalog';
import { SAMPLE_PLACES } from '../sampleData/samplePlaces';
import { SAMPLE_DRIVERS, type SampleDriverName } from '../seed/sampleDrivers';
import { SERVER_FAULTS, type Simulator } from './Simulator';
import { SpeechTranscript } from './SpeechTranscript';

const SPEED_UPS = [1, 5, 20, 100, Infinity];
const GEOFENCE_LATENCIES_MIN = [0, 2, 6];
const DESTINATIONS = ['park', 'office', 'market', 'gym', 'home'] as const;
const DRIVER_NAMES = Object.keys(SAMPLE_DRIVERS) as SampleDriverName[];
const REVOCABLE_PERMISSIONS = ['background', 'foreground', 'motion'] as const;

type Action = [label: string, run: () => unknown];

export function SimulatorPanel({
  simulator,
}: {
  simulator: Simulator;
}): ReactElement {
  const state = useSyncExternalStore(
    (listener) => simulator.subscribe(listener),
    () => simulator.getState(),
  );
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  function renderButtons(...actions: Action[]): ReactElement[] {
    async function runAction(run: Action[1]): Promise<void> {
      setErrorMessage('');
      try {
        await run();
      } catch (error) {
        setErrorMessage(error instanceof Error ? error.message : String(error));
      }
    }
    return actions.map(([label, run]) => (
      <button key={label} style={styles.control} onClick={() => runAction(run)}>
        {label}
      </button>
    ));
  }

  return (
    <aside aria-label='Simulator' style={styles.dock}>
      <button
        aria-expanded={isOpen}
        style={styles.tab}
        onClick={() => setIsOpen(!isOpen)}
      >
        {state.isPlaying ? 'Driving…' : 'Simulator'}
      </button>
      <div hidden={!isOpen} style={styles.panel}>
        {errorMessage && (
          <p role='alert' style={styles.error}>
            {errorMessage}
          </p>
        )}
        <Group title='Drive'>
          <Select
            label='Speed-up'
            options={SPEED_UPS}
            value={state.speedUp}
            onChange={(speedUp) => simulator.setSpeedUp(speedUp)}
          />
          {renderButtons(
            ['Follow plan', () => simulator.drivePlan()],
            ['Miss next turn', () => simulator.missNextTurn()],
            ...DESTINATIONS.map((name): Action => [
              `To ${name}`,
              () => simulator.driveTo(SAMPLE_PLACES[name]),
            ]),
            ['1 km north', () => simulator.driveStraight(1000)],
            ['Park 5 min', () => simulator.stayParked()],
            ['Check 4', () => simulator.runAcceptanceCheck4()],
            ['Check 5', () => simulator.runAcceptanceCheck5()],
            ['Jump home', () => simulator.parkAt(SAMPLE_PLACES.home)],
            ['Cancel', () => simulator.cancelPlayback()],
          )}
        </Group>
        <Group title='Spoken'>
          <SpeechTranscript speech={simulator.speech} />
        </Group>
        <Group title='Phone'>
          <Select
            label='Geofence latency, min'
            options={GEOFENCE_LATENCIES_MIN}
            onChange={(minutes) => simulator.setGeofenceLatency(minutes)}
          />
          {renderButtons(
            [
              state.isOnline ? 'Go offline' : 'Go online',
              () => simulator.setOnline(!state.isOnline),
            ],
            [
              state.hasSignal ? 'Lose GPS' : 'Regain GPS',
              () => simulator.setSignal(!state.hasSignal),
            ],
            ['Battery 10%', () => simulator.setBatteryLevel(0.1)],
            ['Battery 80%', () => simulator.setBatteryLevel(0.8)],
          )}
        </Group>
        <Group title='Permissions'>
          <Select
            label='Prompts are'
            options={['granted', 'denied'] as const}
            onChange={(answer) => simulator.setPromptAnswer(answer)}
          />
          {renderButtons(
            ['Grant all', () => simulator.grantPermissions()],
            ...REVOCABLE_PERMISSIONS.map((kind): Action => [
              `Revoke ${kind}`,
              () => simulator.revokePermission(kind),
            ]),
          )}
        </Group>
        <Group title='Faults'>
          <Select
            label='Server'
            options={SERVER_FAULTS}
            value={state.serverFault}
            onChange={(fault) => simulator.setServerFault(fault)}
          />
          {FAKE_INSURER_PROFILES.map(({ id, label }) => (
            <Select
              key={id}
              label={label}
              options={INSURER_BEHAVIORS}
              onChange={(behavior) =>
                simulator.setInsurerBehavior(id, behavior)
              }
            />
          ))}
        </Group>
        <Group title='Sign in as'>
          {renderButtons(
            ...DRIVER_NAMES.map((name): Action => [
              name,
              () => simulator.signInAs(name),
            ]),
          )}
        </Group>
      </div>
    </aside>
  );
}

function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <fieldset style={styles.group}>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  value?: Value;
  onChange: (value: Value) => unknown;
}

function Select<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label style={styles.select}>
      {label}
      <select
        style={styles.control}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex])}
      >
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

const styles = {
  dock: {
    position: 'fixed',
    top: '50%',
    // The phone frame is the containing block, so `right` offsets the panel to the viewport edge.
    right: 'calc(50% - 50vw)',
    transform: 'translateY(-50%)',
    zIndex: 10_000,
    display: 'flex',
    alignItems: 'center',
    font: '12px system-ui, sans-serif',
    color: '#F1F3FB',
    pointerEvents: 'none',
  },
  tab: {
    writingMode: 'vertical-rl',
    padding: '10px 2px',
    border: 0,
    borderRadius: '8px 0 0 8px',
    background: '#12162B',
    color: 'inherit',
    font: 'inherit',
    cursor: 'pointer',
    pointerEvents: 'auto',
  },
  panel: {
    width: 250,
    maxHeight: '90vh',
    overflowY: 'auto',
    padding: 10,
    borderRadius: '12px 0 0 12px',
    background: '#12162B',
    pointerEvents: 'auto',
  },
  group: {
    display: 'flex',
    flexWrap: 'wrap',
    gap: 4,
    margin: '0 0 8px',
    padding: '4px 0 0',
    border: 0,
  },
  select: {
    display: 'flex',
    justifyContent: 'space-between',
    alignItems: 'center',
    width: '100%',
  },
  control: {
    padding: '5px 8px',
    border: 0,
    borderRadius: 6,
    background: '#2F3554',
    color: 'inherit',
    font: 'inherit',
    cursor: 'pointer',
  },
  error: { margin: '0 0 8px', color: '#FF958E' },
} satisfies Record<string, CSSProperties>;
