import fc from 'fast-check';
import { strFromU8 } from 'fflate';
import { UNKNOWN_SKU } from '../../../dev/sampler/profile';
import {
  IDENTITY_REQUEST,
  pack,
  unpack,
} from '../../../dev/sampler/wire/frames';
import { fakeUnit } from '../../support/fakeUnit';
import { connected, projectId } from './rawHost';
import { poke, smallProject } from './smallProject';

it('packs any bytes into seven bits and back', () => {
  expect([...pack(Uint8Array.of(7, 2, 7, 0xd0, 0, 0))]).toEqual([
    8, 7, 2, 7, 0x50, 0, 0,
  ]);
  fc.assert(
    fc.property(fc.uint8Array({ size: 'medium' }), bytes => {
      expect(pack(bytes).every(byte => byte < 0x80)).toBe(true);
      expect(unpack(pack(bytes))).toEqual(bytes);
    }),
  );
});

it.each([
  [{ model: 'ep40' as const }, 6, 'EP-40'],
  [{ model: 'ep1320' as const }, 5, 'EP-1320'],
  [{ sku: UNKNOWN_SKU }, 9, UNKNOWN_SKU],
])('introduces itself as %j', async (options, member, name) => {
  const { host } = await connected(options);
  host.midi(...IDENTITY_REQUEST);
  expect(strFromU8((await host.ask([], 1))!.body)).toContain(name);
  expect([...host.frames[1].subarray(8, 12)]).toEqual([32, 0, member, 0]);
});

it('lists several devices, and a unit leaves and returns on a restart', async () => {
  const { cable, clock, sampler, host } = await connected({
    timing: 'measured',
  });
  const seen: string[] = [];
  cable.onDevicesChanged(devices =>
    seen.push(devices.map(one => one.name).join()),
  );
  fakeUnit({ cable, clock, model: 'ep40' });
  cable.plugSilentDevice('Keys');
  sampler.restart();
  await clock.advance(2000);
  expect(seen).toEqual([
    'EP-133,EP-40',
    'Keys,EP-133,EP-40',
    'Keys,EP-40',
    'Keys,EP-133,EP-40',
  ]);
  host.midi(0x90, 36, 100);
  expect(sampler.notes).toEqual([]);
});

it('takes the measured time over a switch, and answers in order', async () => {
  const { host, clock } = await connected({ timing: 'measured' });
  await host.switchTo(2);
  await host.ask([], 1);
  await clock.advance(2000);
  expect(host.pieces.map(piece => piece.at)).toEqual([9, 2550, 2552]);
});

it('adds up the cable time of pages and switches, also when instant', async () => {
  const { host, sampler } = await connected();
  await host.writeProject(2, await host.read(projectId(3)));
  await host.switchTo(2);
  expect(sampler.counters).toMatchObject({ readPages: 13, writePages: 11 });
  expect(sampler.cableTime).toBeCloseTo(13 * 2.3 + 10 * 4.8 + 175 + 1350);
});

it('resolves timed notes to pads, by the note map or by their own channel', async () => {
  const project = smallProject(poke('pads/b/p10', 3, 2));
  const { host, sampler, clock } = await connected({
    contents: { projects: { 1: project }, sounds: {} },
  });
  host.port.send(Uint8Array.of(0x90, 81, 90, 0x91, 33, 80, 0x90, 48, 70), 1300);
  host.port.send(Uint8Array.of(0x90, 81, 0, 0x80, 48, 64, 0xb1, 123, 0), 1400);
  await clock.advance(100);
  expect(sampler.notes).toMatchObject([
    { at: 1300, hits: [{ group: 'D', pad: 1, pitch: 60 }] },
    { channel: 2, hits: [{ group: 'B', pad: 10, pitch: 33 }] },
    { note: 48, hits: [] },
  ]);
  await clock.advance(100);
  expect(sampler.hangingNotes).toMatchObject([{ note: 33 }]);
});

it('sends Start, clock at its tempo, and Stop', async () => {
  const { host, sampler, clock } = await connected();
  sampler.setClock(125);
  sampler.play();
  await clock.advance(480);
  sampler.stop();
  sampler.setClock('off');
  await clock.advance(480);
  const sent = host.pieces.slice(1).map(piece => piece.bytes[0]);
  expect(sent).toEqual([0xfa, ...Array(24).fill(0xf8), 0xfc]);
});

it('reports a pressed pad by an event and by its note', async () => {
  const { host, sampler } = await connected();
  sampler.pressPad({ group: 'B', pad: 4 });
  const events = host.events.map(event => strFromU8(event.subarray(3)));
  expect(events).toEqual(['{"active":3300}', '{"active":3304}']);
  expect([...host.pieces[3].bytes]).toEqual([0x90, 54, 100]);
});
