import assert from 'node:assert/strict';
import { runInHermes } from '../../bench/harness/hermes';
import scenario, { type Outputs } from './scenario';

export async function checkSameBytes() {
  const inNode = await scenario();
  const inHermes = await runInHermes<Outputs>('test/phone/scenario.ts');
  for (const [name, bytes] of Object.entries(inNode)) {
    assert.ok(bytes.length > 0, `${name} is empty`);
    assert.ok(inHermes[name] === bytes, `${name} differs under Hermes`);
  }
}
