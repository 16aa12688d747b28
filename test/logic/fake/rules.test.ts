import { be16, sameBytes } from '../../../dev/sampler/bytes';
import { connected, openHost, projectId, readyHost } from './rawHost';
import { poke, rampSound, smallProject } from './smallProject';

const SUPERTONE_PAD = 3210;
const withSupertone = poke('pads/a/p10', 1, 0xe8, 0x03);
const project = smallProject(withSupertone, 'ep40');
const contents = { projects: { 1: project }, sounds: { 1: rampSound(600) } };

const setUp = () => connected({ model: 'ep40', contents });

type Step = (setup: Awaited<ReturnType<typeof setUp>>) => unknown;

const openSound: Step = ({ host }) => host.openRead(1);
const openUpload: Step = ({ host }) => host.openSoundWrite(2, 1000);
const note: Step = ({ host }) => host.midi(0x90, 36, 100);
const changePad: Step = ({ host }) =>
  host.set(SUPERTONE_PAD, { 'sound.pan': 3 });
const readProject: Step = ({ host }) => host.read(projectId(2));
const wait =
  (time: number): Step =>
  ({ clock }) =>
    clock.advance(time);
const read =
  (page: number): Step =>
  ({ host }) =>
    host.readPage(page);
const write =
  (page: number, size: number): Step =>
  ({ host }) =>
    host.writePage(page, new Uint8Array(size));

async function crashesAfter(steps: Step[]) {
  const setup = await setUp();
  for (const step of steps) {
    await step(setup);
  }
  return setup.sampler.crashes;
}

// prettier-ignore
it.each<[string, RegExp, Step[]]>([
  ['a second stream', /before the last one ended/, [openSound, openSound]],
  ['a second program', /second program/, [openSound, async setup => (await openHost(setup)).readPage(0)]],
  ['a read past the end', /past the end/, [openSound, read(0), read(1), read(2)]],
  ['metadata past its end', /past the end/, [({ host }) => host.ask([[7, 2], be16(2000), be16(1)])]],
  ['a repeated page', /page 0 came/, [openSound, read(0), read(0)]],
  ['a skipped page', /page 1 came/, [openUpload, write(1, 10)]],
  ['an abandoned stream', /abandoned/, [openSound, ({ host }) => host.start()]],
  ['a file that ends early', /less was written/, [openUpload, write(0, 0)]],
  ['a file that runs over', /more was written/, [openUpload, write(0, 433), write(1, 433), write(2, 433)]],
  ['traffic after a log frame', /log frame/, [({ sampler }) => sampler.failFirmware(), wait(1), openSound]],
  ['a write just after connecting', /1.2 s/, [async setup => (await openHost(setup)).openSoundWrite(2, 10)]],
  ['a page of 434 bytes', /frame limit/, [openUpload, write(0, 434)]],
  ['a long frame', /frame limit/, [({ host }) => host.set(1, { name: 'x'.repeat(430) })]],
  ['a note during a stream', /stream was open/, [openSound, note]],
  ['a note soon after a read', /settled/, [readProject, wait(5900), note]],
  ['a note soon after a write', /settled/, [({ host }) => host.writeProject(2, project), note]],
  ['Start soon after a switch', /settled/, [({ host }) => host.switchTo(2), ({ host }) => host.midi(0xfa)]],
  ['a change to a held Supertone pad', /Supertone/, [note, changePad]],
  ['a change to a sequenced Supertone pad', /Supertone/, [({ sampler }) => sampler.play(), changePad]],
  ['a project of 1 MB', /1 MB/, [({ host }) => host.openProjectWrite(2, 1 << 20)]],
  ['a project past free memory', /free memory/, [({ sampler }) => sampler.setFreeBytes(9), ({ host }) => host.openProjectWrite(2, 4096)]],
  ['a probe', /undocumented/, [({ host }) => host.ask([[0x0c, 0, 1, 0, 2]])]],
])('crashes on %s', async (_, reason, steps) => {
  expect(await crashesAfter(steps)).toEqual([expect.stringMatching(reason)]);
});

it('lets a host that keeps the rules do the same things', async () => {
  const endNote: Step = ({ host }) => host.midi(0x90, 36, 0);
  const steps = [openSound, read(0), read(1), readProject, wait(6000)];
  expect(await crashesAfter([...steps, note, endNote, changePad])).toEqual([]);
});

it('logs once a second after a crash, and answers nothing until a restart', async () => {
  const setup = await setUp();
  await setup.host.readPage(0);
  await setup.clock.advance(2500);
  expect(setup.host.logTimes).toEqual([1200, 2200, 3200]);
  expect(await setup.host.ask([], 1)).toBeUndefined();

  setup.sampler.restart();
  const host = await readyHost(setup);
  expect(await host.get(2000)).toEqual({ active: 3000 });
  expect(host.logTimes).toEqual([]);
});

it('reads after a cut stream, but crashes on a write until it is restarted', async () => {
  const setup = await setUp();
  const { sampler } = setup;
  await setup.host.openRead(1);
  setup.host.port.close();
  const host = await readyHost(setup);
  expect(await host.read(1)).toEqual(sampler.sound(1)!.pcm);
  await host.openSoundWrite(2, 10);
  sampler.restart();
  await (await readyHost(setup)).writeSound(2, new Uint8Array(10));
  expect(sampler.crashes).toEqual([expect.stringMatching(/cut stream/)]);
  expect(sampler.soundSlots()).toEqual([1, 2]);
});

it('reads a bad project back, then crashes on opening it and at each start', async () => {
  const { host, sampler } = await setUp();
  const bad = smallProject(poke('patterns/a01', 1, 0), 'ep40');
  await host.writeProject(2, bad);
  expect(sameBytes(await host.read(projectId(2)), bad)).toBe(true);
  expect(sampler.crashes).toEqual([]);
  await host.switchTo(2);
  sampler.restart();
  expect(sampler.crashes).toHaveLength(2);
  expect(sampler.state).toBe('failed');
});
