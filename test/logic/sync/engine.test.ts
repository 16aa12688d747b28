import { changeSettings } from '../../../src/state/settings';
import {
  disableSync,
  enableSync,
  restorePreferenceCopy,
  resumeSync,
} from '../../../src/state/sync';
import { DEFAULT_SETTINGS } from '../../../src/storage/SettingsStore';
import { saveMidiPattern } from '../../../src/workflows/midi/midiFiles';
import { timeNow } from '../../../src/workflows/stamps';
import { createSine } from '../../support/audio/tones';
import { buildGrooveFile } from '../../support/midiFiles';
import {
  findCopyId,
  getTimeFromNow,
  listKitNames,
  saveKit,
  startInstall,
  startTwoInstalls,
  startWithSharedKit,
  syncInstalls,
} from '../../support/sync/installs';

describe('synced items', () => {
  test('a snapshot arrives with its audio', async () => {
    const { phone, tablet } = await startTwoInstalls();
    const sound = createSine(80, 0.01);
    await saveKit(phone, {
      kind: 'snapshot',
      sounds: [await phone.context.sounds.put(1, sound)],
    });
    await syncInstalls(phone, tablet);
    const [snapshot] = tablet.context.kits.listRecords();
    expect(await tablet.context.sounds.get(snapshot.sounds[0])).toEqual(sound);
  });

  test('a sweep during validation keeps the audio of the incoming kit', async () => {
    const { phone, tablet } = await startTwoInstalls();
    const { content } = tablet.context;
    const sine = createSine(80, 0.01);
    const sound = await phone.context.sounds.put(1, sine);
    await tablet.context.sounds.put(1, sine);
    await saveKit(phone, { sounds: [sound] });
    jest.spyOn(content, 'get').mockImplementationOnce(async () => {
      await content.sweepWhileIdle([sound.content]);
      return sine.pcm;
    });
    await syncInstalls(phone, tablet);
    expect(listKitNames(tablet)).toEqual(['Kit']);
    expect(await content.has(sound.content)).toBe(true);
  });

  test('a MIDI pattern arrives', async () => {
    const { phone, tablet } = await startTwoInstalls();
    const pattern = await phone.clock.run(
      saveMidiPattern(phone.context, 'Groove', buildGrooveFile()),
    );
    await syncInstalls(phone, tablet);
    expect(tablet.context.midiPatterns.listRecords()).toEqual([pattern]);
  });

  test('a note template arrives', async () => {
    const { phone, tablet } = await startTwoInstalls();
    const template = {
      id: 'low',
      name: 'Low',
      notes: Array(12).fill(36),
      updatedAt: timeNow(),
    };
    await phone.context.noteTemplates.saveRecord(template);
    await syncInstalls(phone, tablet);
    expect(tablet.context.noteTemplates.listRecords()).toEqual([template]);
  });

  test('concurrent changes to different settings merge', async () => {
    const { phone, tablet } = await startTwoInstalls();
    await phone.run(changeSettings({ themeOverride: 'ep40' }));
    await tablet.run(changeSettings({ largeSceneGrid: true }));
    await syncInstalls(phone, tablet, phone);
    expect(phone.state.settings).toMatchObject({
      themeOverride: 'ep40',
      largeSceneGrid: true,
    });
    expect(tablet.state.settings).toEqual(phone.state.settings);
  });

  test('the default settings of a new install replace nothing', async () => {
    const { phone, store } = await startTwoInstalls();
    const defaultPadSettings = {
      ...DEFAULT_SETTINGS.defaultPadSettings,
      volume: 80,
    };
    await phone.run(changeSettings({ defaultPadSettings }));
    await syncInstalls(phone);
    const newApp = await startInstall(store);
    expect(newApp.state.settings.defaultPadSettings).toEqual(
      defaultPadSettings,
    );
    expect(newApp.context.preferenceCopies.listRecords()).toEqual([]);
  });

  test('per-install settings are not pushed', async () => {
    const { phone, store } = await startTwoInstalls();
    await phone.run(
      changeSettings({
        audioInputId: 'usb',
        speakerId: 'headphones',
        playFromApp: true,
        connectAtStart: true,
        lastProjectId: 'a',
        lastModel: 'ep40',
      }),
    );
    await syncInstalls(phone);
    expect(store.batches.size).toBe(0);
  });
});

describe('conflicts', () => {
  test('the newest version wins, and the older becomes one copy', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await saveKit(phone, { name: 'Newer', updatedAt: getTimeFromNow(2) });
    await saveKit(tablet, { name: 'Older', updatedAt: getTimeFromNow(1) });
    await syncInstalls(phone, tablet, phone, tablet);
    expect(listKitNames(phone)).toEqual(['Newer', 'Older (backup copy)']);
    expect(listKitNames(tablet)).toEqual(['Newer', 'Older (backup copy)']);
  });

  test('a deleted copy does not return on a new install', async () => {
    const { phone, tablet, store } = await startWithSharedKit();
    await saveKit(phone, { name: 'Newer', updatedAt: getTimeFromNow(2) });
    await saveKit(tablet, { name: 'Older' });
    await syncInstalls(phone, tablet);
    await tablet.context.kits.removeRecord(findCopyId(tablet));
    await syncInstalls(tablet);
    expect(listKitNames(await startInstall(store))).toEqual(['Newer']);
  });

  test('removing the suffix from the name of a copy is synced', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await saveKit(phone, { name: 'Newer', updatedAt: getTimeFromNow(2) });
    await saveKit(tablet, { name: 'Older' });
    await syncInstalls(phone, tablet);
    await saveKit(tablet, { id: findCopyId(tablet), name: 'Older' });
    await syncInstalls(tablet, phone);
    expect(listKitNames(phone)).toEqual(['Newer', 'Older']);
  });

  test('a later edit on a slow clock is no conflict', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await saveKit(tablet, { name: 'Later', updatedAt: getTimeFromNow(-600) });
    await syncInstalls(tablet, phone);
    expect(listKitNames(phone)).toEqual(['Later']);
  });

  test('identical concurrent edits make no copy', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await saveKit(phone, { name: 'Same' });
    await saveKit(tablet, { name: 'Same' });
    await syncInstalls(phone, tablet, phone);
    expect(listKitNames(phone)).toEqual(['Same']);
  });

  test('two losers with the same value share one copy', async () => {
    const { phone, tablet, store } = await startWithSharedKit();
    const desktop = await startInstall(store);
    await saveKit(phone, { name: 'Newer', updatedAt: getTimeFromNow(2) });
    await saveKit(tablet, { name: 'Older' });
    await saveKit(desktop, { name: 'Older', updatedAt: getTimeFromNow(1) });
    await syncInstalls(phone, tablet, desktop, phone);
    expect(listKitNames(phone)).toEqual(['Newer', 'Older (backup copy)']);
  });

  test('an edit that loses to a deletion becomes a copy', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await saveKit(tablet, { name: 'Edited', updatedAt: getTimeFromNow(-1) });
    await phone.context.kits.removeRecord('kit');
    await syncInstalls(phone, tablet, phone);
    expect(listKitNames(phone)).toEqual(['Edited (backup copy)']);
  });

  test('a deletion made while sync is off loses to a later edit', async () => {
    const { phone, tablet } = await startTwoInstalls();
    await saveKit(phone, { name: 'Shared', updatedAt: getTimeFromNow(-10) });
    await syncInstalls(phone, tablet);
    await phone.run(disableSync());
    await phone.context.kits.removeRecord('kit');
    await saveKit(tablet, { name: 'Edited', updatedAt: getTimeFromNow(-1) });
    await phone.run(enableSync());
    await syncInstalls(phone, tablet, phone);
    expect(listKitNames(phone)).toEqual(['Edited']);
  });

  test('an edit does not supersede an unseen winner that is older than its base', async () => {
    const { phone, tablet, store } = await startTwoInstalls();
    const desktop = await startInstall(store);
    await saveKit(phone, { name: 'Base', updatedAt: getTimeFromNow(3) });
    await syncInstalls(phone, tablet);
    await saveKit(tablet, { name: 'Slow clock', updatedAt: getTimeFromNow(1) });
    await saveKit(desktop, { name: 'Unseen', updatedAt: getTimeFromNow(2) });
    await saveKit(phone, { name: 'Latest', updatedAt: getTimeFromNow(4) });
    await syncInstalls(tablet, desktop, phone);
    expect(listKitNames(phone)).toEqual([
      'Latest',
      'Slow clock (backup copy)',
      'Unseen (backup copy)',
    ]);
  });

  test('an edit made during a download is kept', async () => {
    const { phone, tablet, store } = await startWithSharedKit();
    await saveKit(phone, { name: 'Remote', updatedAt: getTimeFromNow(1) });
    await syncInstalls(phone);
    jest.spyOn(store, 'pullContent').mockImplementationOnce(async id => {
      await saveKit(tablet, { name: 'Local' });
      return store.contents.get(id)!;
    });
    await syncInstalls(tablet, tablet);
    expect(listKitNames(tablet)).toEqual(['Local (backup copy)', 'Remote']);
  });

  test('the copy of a chord button can be restored', async () => {
    const { phone, tablet } = await startTwoInstalls();
    await phone.context.chordPresets.saveRecord({
      id: 'major',
      intervals: [0, 7],
      updatedAt: getTimeFromNow(-2),
    });
    await tablet.context.chordPresets.saveRecord({
      id: 'major',
      intervals: [0, 4],
      updatedAt: getTimeFromNow(-1),
    });
    await syncInstalls(phone, tablet, phone);
    const [copy] = phone.context.preferenceCopies.listRecords();
    await phone.run(restorePreferenceCopy(copy));
    await syncInstalls(phone, tablet);
    expect(tablet.context.chordPresets.findRecord('major')?.intervals).toEqual([
      0, 7,
    ]);
  });
});

describe('scheduling', () => {
  test('a change is pushed without a request', async () => {
    const { phone, store } = await startTwoInstalls();
    await saveKit(phone, {});
    await phone.settle();
    expect(store.batches.size).toBe(1);
  });

  test('returning to the foreground pulls', async () => {
    const { phone, tablet } = await startTwoInstalls();
    await saveKit(phone, { name: 'Drums' });
    await syncInstalls(phone);
    tablet.services.host.setInFront(true);
    await tablet.settle();
    expect(listKitNames(tablet)).toEqual(['Drums']);
  });

  test('a restart pushes no unchanged item', async () => {
    const { tablet, store } = await startWithSharedKit();
    await tablet.clock.run(tablet.running.stop());
    await tablet.start();
    await tablet.settle();
    expect(tablet.state.sync.state).toBe('synced');
    expect(store.batches.size).toBe(1);
  });

  test('the app starts while the drive hangs', async () => {
    const { phone, store } = await startTwoInstalls();
    jest.spyOn(store, 'pull').mockReturnValue(new Promise(() => {}));
    await phone.reload();
    expect(phone.state.sync.state).toBe('syncing');
  });

  test('a deletion made while sync is off is pushed once it is on', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await phone.run(disableSync());
    await phone.context.kits.removeRecord('kit');
    await syncInstalls(phone, tablet);
    expect(listKitNames(tablet)).toEqual(['Shared']);

    await phone.run(enableSync());
    await syncInstalls(phone, tablet);
    expect(listKitNames(tablet)).toEqual([]);
  });

  test('Resume pushes the changes made while paused', async () => {
    const { phone, tablet, store } = await startTwoInstalls();
    store.isReachable = false;
    await saveKit(phone, { name: 'Offline' });
    await phone.settle();
    expect(phone.state.sync.state).toBe('paused');

    store.isReachable = true;
    await phone.run(resumeSync());
    await syncInstalls(tablet);
    expect(listKitNames(tablet)).toEqual(['Offline']);
  });

  test('a kit with a missing sound file does not block other items', async () => {
    const { phone, tablet } = await startTwoInstalls();
    const sound = await phone.context.sounds.put(1, createSine(80, 0.01));
    await saveKit(phone, {
      id: 'a',
      sounds: [{ ...sound, content: '0'.repeat(64) }],
    });
    await saveKit(phone, { id: 'b', name: 'Intact' });
    await syncInstalls(phone, tablet);
    expect(phone.state.sync).toMatchObject({
      itemFailure: { code: 'storage' },
    });
    expect(listKitNames(tablet)).toEqual(['Intact']);
  });
});
