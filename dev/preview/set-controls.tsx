import { useState } from 'react';

import { getExercise } from '../../src/domain/exercises';
import type { Workout } from '../../src/domain/schemas';
import { getRunningSet } from '../../src/domain/workout-queries';
import { useStoredWorkout } from '../stand-ins/browser-databases';
import { pickBrowserFile } from '../stand-ins/browser-file-sharing';
import { ControlCard, SettingOption } from './control-parts';
import { performSet, replayRecording, usePlaybackProgress } from './playback';
import { suspendApp } from './preview-services';

const PLAYBACK_SPEEDS = [1, 4, 16];
const SKIP_DURATIONS_MS = { '15 s': 15_000, '1 min': 60_000, '4 h': 14_400_000, '1 day': 86_400_000 };

function getInstruction(workout: Workout | null, isPlaying: boolean): string {
  const runningSet = getRunningSet(workout);
  if (!workout) return 'In the app, press Start workout.';
  if (workout.sets.length === 0) return 'Choose an exercise, then press Start set.';
  if (!runningSet) return 'Skip time to end the rest, then start the next set or finish the workout.';
  if (isPlaying && runningSet.countMode === 'tap') return 'The lifter double-taps after each rep.';
  if (isPlaying) return 'The lifter sets up, lifts and racks the weight. Only the reps count.';
  if (runningSet.reps > 0) return 'In the app, press End set.';
  return `Press Perform a set, and watch the app count ${getExercise(runningSet.exerciseId).name} reps.`;
}

export function SetControls() {
  const { workout } = useStoredWorkout();
  const progress = usePlaybackProgress();
  const [repCount, setRepCount] = useState(8);
  const [errorMessage, setErrorMessage] = useState('');
  const runningSet = getRunningSet(workout);
  const isPlaying = progress !== null;
  const isDisabled = !runningSet || isPlaying;

  async function pickRecording() {
    setErrorMessage('');
    const file = await pickBrowserFile('.csv,.gz');
    if (!file) return;
    await replayRecording(file).catch((error: Error) =>
      setErrorMessage(`Cannot replay ${file.name}. ${error.message}`),
    );
  }

  return (
    <ControlCard title="What to do next">
      <p className="instruction">{getInstruction(workout, isPlaying)}</p>
      <button
        className="primary"
        disabled={isDisabled}
        onClick={() => runningSet && performSet(runningSet, repCount)}
      >
        {isPlaying && <progress aria-hidden value={progress} />}
        <span>{isPlaying ? 'Performing…' : 'Perform a set'}</span>
      </button>
      <div className="row">
        <span className="rep-count">{repCount === 1 ? '1 rep' : `${repCount} reps`}</span>
        <input
          type="range"
          aria-label="Reps to perform"
          min={1}
          max={30}
          value={repCount}
          onChange={(event) => setRepCount(event.target.valueAsNumber)}
        />
      </div>
      <div className="row">
        Speed
        <div className="segments" role="radiogroup" aria-label="Speed">
          {PLAYBACK_SPEEDS.map((speed) => (
            <SettingOption key={speed} name="playbackSpeed" value={speed}>
              {speed === 1 ? 'Real time' : `${speed}×`}
            </SettingOption>
          ))}
        </div>
      </div>
      <button disabled={isDisabled || runningSet.countMode === 'tap'} onClick={pickRecording}>
        Replay a recording…
      </button>
      {errorMessage ? (
        <small role="alert" className="destructive">
          {errorMessage}
        </small>
      ) : (
        <small>
          A performed set is synthetic motion. A recording is a .csv or .csv.gz file of t, ax, ay, az.
        </small>
      )}
    </ControlCard>
  );
}

export function TimeControls() {
  return (
    <ControlCard title="Skip time" note="As if the screen were off">
      <div className="buttons single-row">
        {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
          <button key={label} aria-label={`Skip ${label}`} onClick={() => suspendApp(durationMs)}>
            {label}
          </button>
        ))}
      </div>
    </ControlCard>
  );
}
