import { strFromU8 } from 'fflate';
import { sameBytes } from '../../../dev/sampler/bytes';
import { connected, projectId } from './rawHost';
import { rampSound, smallProject } from './smallProject';

const project = smallProject();
const contents = {
  projects: { 2: project },
  sounds: { 1: rampSound(600), 2: rampSound(8) },
};

it.each([
  [1, undefined, [1, 2], 0],
  [2, undefined, [2], 0],
  [2, 'toUnit', [2], 1],
  [4, 'fromUnit', [], 1],
] as const)(
  'cuts the cable at message %d (%s)',
  async (nth, direction, slots, replies) => {
    const { host, sampler, cable } = await connected({ contents });
    sampler.faults.cutAtMessage(nth, direction);
    const answers = [await host.ask([[6, 0, 1]]), await host.ask([[6, 0, 2]])];
    expect(answers.filter(Boolean)).toHaveLength(replies);
    expect(sampler.soundSlots()).toEqual(slots);
    expect(await cable.list()).toEqual([]);
  },
);

it.each([
  ['broken', 3, 1],
  ['emptied', 48, 0],
  ['partial', 48, 0],
] as const)('can leave a cut project %s', async (leaves, members, flaws) => {
  const { host, sampler, cable } = await connected({ contents });
  sampler.faults.cutWriteLeaves = leaves;
  const sent = smallProject(files => (files.get('pads/a/p01')![1] = 2));
  await host.openProjectWrite(2, sent.length);
  await host.writePages(sent, 10);
  cable.unplug(sampler);
  expect(Object.keys(sampler.projectFiles(2))).toHaveLength(members);
  expect(sampler.flaws(2)).toHaveLength(flaws);
  expect(sampler.pad(2, { group: 'A', pad: 1 }).slot).toBe(
    leaves === 'emptied' ? 0 : 2,
  );
});

it('does not blame a host that gives up a stream whose reply was lost', async () => {
  const { host, sampler } = await connected({ contents });
  sampler.faults.dropReply('readPage');
  await host.openRead(1);
  expect(await host.readPage(0)).toBeUndefined();
  expect(await host.read(2)).toHaveLength(8);
  expect(sampler.crashes).toEqual([]);
  await host.openSoundWrite(3, 2);
  expect(sampler.crashes).toEqual([expect.stringMatching(/cut stream/)]);
});

it('leaves the project half written when it refuses a page', async () => {
  const { host, sampler } = await connected({ contents });
  sampler.faults.refuse('writePage', 3);
  await host.openProjectWrite(2, project.length);
  await host.writePages(project, 3);
  expect(host.replies.slice(-3).map(reply => reply.status)).toEqual([0, 0, 1]);
  expect(await host.read(projectId(2))).toHaveLength(2 * 433);
});

it('says that it is still working before it answers', async () => {
  const { host, sampler, clock } = await connected();
  sampler.faults.stillWorking(1.5, 'greeting');
  host.post([], 1);
  await clock.advance(1500);
  expect(host.replies.slice(1).map(reply => reply.status)).toEqual([
    64, 64, 64, 0,
  ]);
});

it('stays silent until the fault is cleared', async () => {
  const { host, sampler } = await connected();
  sampler.faults.silent = true;
  expect(await host.start()).toBeUndefined();
  sampler.faults.clear();
  expect(await host.start()).toMatchObject({ status: 0 });
});

it('does not count a firmware fault, or notes sent before it, as a crash', async () => {
  const { host, sampler, clock } = await connected();
  host.port.send(Uint8Array.of(0x90, 36, 100), clock.now() + 50);
  sampler.setClock(120);
  sampler.failFirmware();
  await clock.advance(1000);
  expect(host.logTimes).toHaveLength(2);
  expect(host.pieces.map(piece => piece.bytes[0])).not.toContain(0xf8);
  expect(sampler.crashes).toEqual([]);
});

it('corrupts what is written without making the project a bad one', async () => {
  const { host, sampler } = await connected();
  sampler.faults.corruptWrites = true;
  await host.writeProject(2, project);
  await host.writeSound(1, new Uint8Array(4));
  expect(sameBytes(sampler.projectBytes(2), project)).toBe(false);
  expect(sampler.flaws(2)).toEqual([]);
  expect(sampler.sound(1)!.pcm).toEqual(Uint8Array.of(0, 0, 1, 0));
});

it('refuses one unreadable sound and reads the others', async () => {
  const { host, sampler } = await connected({ contents });
  sampler.faults.unreadableSlot = 1;
  expect(strFromU8((await host.openRead(1))!.body)).toBe('failed to open file');
  expect(await host.read(2)).toHaveLength(8);
});
