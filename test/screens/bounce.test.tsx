import { act, screen } from '@testing-library/react-native';
import { encodeScore } from '../../dev/demo/score/encodeScore';
import { LIVE_DUB } from '../../dev/demo/projects/ep40Only';
import { LO_FI } from '../../dev/demo/projects/loFi';
import { planAddAllScenes } from '../../src/music/arrange/songEdits';
import { disconnect } from '../../src/state/connection/thunks';
import { add } from '../logic/commit/scenario';
import { TestApp } from '../support/app/TestApp';
import {
  BEAT,
  BEAT_SOUNDS,
  createUnitOptions,
  SUPERTONE_BEAT,
} from '../support/bounce/beat';
import { note } from '../support/projects/builders';
import { pressControls } from '../support/screens/editorActions';
import { renderApp } from '../support/screens/renderApp';

async function openBounceScreen(app: TestApp) {
  await renderApp(app);
  await pressControls(app, /^Bounce, /);
}

/** Plays audio into an armed take, and waits until the take is saved. */
function playUnit(app: TestApp, durationMs: number) {
  app.services.audioInput.getSample = () => (app.sampler.isPlaying ? 0.25 : 0);
  return act(async () => {
    app.sampler.play();
    await app.clock.advance(durationMs);
    app.sampler.stop();
    await app.settle();
  });
}

test('names Supertone pads and missing sounds before the bounce starts', async () => {
  const sounds = { 1: BEAT_SOUNDS[1], 2: BEAT_SOUNDS[2] };
  await openBounceScreen(
    await TestApp.connected(createUnitOptions(SUPERTONE_BEAT, sounds)),
  );

  expect(screen.getByText('Supertone on B8')).toBeOnTheScreen();
  expect(screen.getByText('B7 sound 3 will be silent.')).toBeOnTheScreen();
});

test('the result says that staged edits were included', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  await app.stage(add(note({ tick: 192, pad: 1 })));
  await openBounceScreen(app);
  await pressControls(app, /^Stereo/);
  await pressControls(app, 'Bounce');

  expect(screen.getByText(/Includes 1 staged edit/)).toBeOnTheScreen();
});

test('a denied microphone disables Arm and offers the system settings', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  app.services.audioInput.promptResult = 'denied';
  await openBounceScreen(app);
  await pressControls(app, /^Stereo/);
  await pressControls(app, 'Real-time');
  await pressControls(app, 'Record');
  await pressControls(app, 'Open Settings');

  expect(screen.getByLabelText('Arm')).toBeDisabled();
  expect(app.services.audioInput.settingsOpenCount).toBe(1);
});

test('a pass that was stopped early asks for a retake', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  await openBounceScreen(app);
  await pressControls(app, /^Groups/, 'Real-time', 'Record', 'Arm');

  await playUnit(app, 1000);

  expect(screen.getByText(/then press Retake/)).toBeOnTheScreen();
});

test('the recorder claims no saved take when the unit leaves before the first', async () => {
  const app = await TestApp.connected(createUnitOptions(BEAT));
  await openBounceScreen(app);
  await pressControls(app, /^Groups/, 'Real-time', 'Record');

  await act(async () => {
    app.cable.unplug(app.sampler);
    await app.settle();
  });

  expect(screen.getByText(/^Plug the unit in to record\./)).toBeOnTheScreen();
});

test('Share warns about a pass that is not recorded yet', async () => {
  const app = await TestApp.connected(createUnitOptions(SUPERTONE_BEAT));
  await openBounceScreen(app);
  await pressControls(app, /^Stereo/);
  await pressControls(app, 'Bounce');
  await pressControls(app, 'Share all');

  expect(screen.getByText('1 pass is not recorded yet')).toBeOnTheScreen();
});

describe('without the unit or its sounds', () => {
  async function openOfflineBounceScreen(project = BEAT) {
    const app = await TestApp.connected(createUnitOptions(project));
    await app.run(disconnect());
    app.cable.unplug(app.sampler);
    await openBounceScreen(app);
    return app;
  }

  test.each(['Rendered', 'Real-time'])(
    '%s: Connect a device says when no unit is found',
    async method => {
      const app = await openOfflineBounceScreen();

      await pressControls(app, method, 'Connect a device');

      expect(screen.getByText('No sampler found')).toBeOnTheScreen();
    },
  );

  test('a Supertone pad does not allow a bounce of silent files', async () => {
    await openOfflineBounceScreen(SUPERTONE_BEAT);

    expect(screen.getByLabelText('Connect a device')).toBeEnabled();
  });

  test('a rendered bounce offers Connect a device', async () => {
    await openOfflineBounceScreen();

    expect(screen.getByLabelText('Connect a device')).toBeEnabled();
  });

  test('a real-time bounce counts a pass for each playing pad', async () => {
    await pressControls(await openOfflineBounceScreen(), 'Real-time');

    expect(screen.getByText('3 passes · 0:06 in all')).toBeOnTheScreen();
  });
});

describe('a live-loop project', () => {
  async function openLiveLoopBounceScreen() {
    const contents = {
      projects: { 1: encodeScore(LIVE_DUB, 'ep40') },
      sounds: {},
    };
    const app = await TestApp.connected({ model: 'ep40', contents });
    await openBounceScreen(app);
    return app;
  }

  test('counts the loops that a render cannot produce', async () => {
    await openLiveLoopBounceScreen();

    expect(screen.getByText(/^The unit starts 4 loops/)).toBeOnTheScreen();
  });

  test('Use Real-time plans a pass for each loop', async () => {
    await pressControls(await openLiveLoopBounceScreen(), 'Use Real-time');

    expect(screen.getByText(/^4 passes/)).toBeOnTheScreen();
  });

  test('has no MIDI to export', async () => {
    await openLiveLoopBounceScreen();

    expect(screen.getByLabelText(/^Export MIDI/)).toBeDisabled();
  });
});

describe('Supertone with staged edits', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await TestApp.connected(createUnitOptions(SUPERTONE_BEAT));
    await app.stage(add(note({ tick: 192, pad: 1 })));
    await openBounceScreen(app);
  });

  test('the form asks for a Commit before the take', () => {
    expect(screen.getByText(/commit your staged edits/)).toBeOnTheScreen();
  });

  test('the result asks for a Commit before the take', async () => {
    await pressControls(app, /^Stereo/, 'Bounce');

    expect(
      screen.getByText(/Commit your staged edits first/),
    ).toBeOnTheScreen();
  });
});

test('Real-time does not mention Supertone on an EP-133', async () => {
  const app = await TestApp.connected(
    createUnitOptions(BEAT, BEAT_SOUNDS, 'ep133'),
  );
  await openBounceScreen(app);

  await pressControls(app, 'Real-time');

  expect(screen.getByText(/^Records the unit/)).not.toHaveTextContent(
    /Supertone/,
  );
});

describe('the recorder of a song', () => {
  async function commitSongAndOpenRecorder(app: TestApp) {
    await app.stage(planAddAllScenes);
    await renderApp(app);
    await pressControls(app, 'Scenes', 'Commit', 'Bounce');
    await pressControls(app, /^Stereo/, 'Real-time', 'Record');
  }

  function connectUnitWithoutSongMode() {
    const contents = {
      projects: { 1: encodeScore(LO_FI, 'ep1320') },
      sounds: BEAT_SOUNDS,
    };
    return TestApp.connected({ model: 'ep1320', contents });
  }

  test('cues the scene changes on a unit without song mode', async () => {
    await commitSongAndOpenRecorder(await connectUnitWithoutSongMode());

    expect(screen.getByText('Change to Scene 2 in 4 bars.')).toBeOnTheScreen();
  });

  test('shows no scene cue after the last pass', async () => {
    const app = await connectUnitWithoutSongMode();
    await commitSongAndOpenRecorder(app);

    await pressControls(app, 'Arm');
    await playUnit(app, 1000);

    expect(screen.queryByText(/^Change to Scene/)).toBeNull();
  });

  test('asks for the song itself on a unit with song mode', async () => {
    await commitSongAndOpenRecorder(
      await TestApp.connected(createUnitOptions(BEAT)),
    );

    expect(screen.getByText(/choose the song of Project 1/)).toBeOnTheScreen();
  });
});
