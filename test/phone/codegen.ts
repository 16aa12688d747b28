import assert from 'node:assert/strict';
import path from 'node:path';
import { buildFolder, ROOT } from '../../bench/harness/paths';
import {
  captured,
  filesIn,
  IOS_FOLDER,
  KOTLIN_FOLDER,
  run,
  textOf,
} from './tools';

const EVENTS = /(emitOn\w+)/g;

const output = () => buildFolder('phone', 'codegen');
const textIn = (folder: string, name: string) =>
  textOf(filesIn(folder, name)[0]);

/** `NativeMidi.ts` is implemented by `MidiModule.kt` and `MidiModule.mm`. */
function modules() {
  return filesIn('src/specs', '.ts').map(file => {
    const stem = path.parse(file).name;
    return {
      spec: `${stem}Spec`,
      className: `${stem.replace('Native', '')}Module`,
      name: captured(textOf(file), /getEnforcing<Spec>\('(\w+)'/g)[0],
    };
  });
}

function assertHas(text: string, part: string) {
  assert.ok(text.includes(part), `Missing: ${part}`);
}

/** `open:(NSString *)name at:(double)time` and `open:name at:time` both give `open:at:`. */
function selectorOf(method: string) {
  return (
    method
      .replace(/\(.*?\)/g, '')
      .match(/\w+:/g)
      ?.join('') ?? method.trim()
  );
}

function declaredSelectors(objC: string) {
  return captured(objC, /^- \(.*?\)([^;{]+)/gm).map(selectorOf);
}

function swiftSelectors(swift: string) {
  const methods = swift.matchAll(
    /@objc public func (\w+)\((.*?)\)( throws)?/gs,
  );
  return [...methods].map(([, name, parameters, throws]) => {
    const labels = parameters.split(',').flatMap(one => one.match(/\w+/) ?? []);
    const parts = labels.map(label => (label === '_' ? ':' : `${label}:`));
    return `${name}${parts.join('')}${throws ? 'error:' : ''}`;
  });
}

export function runCodegen() {
  run(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${ROOT}`,
    '--targetPlatform=all',
    `--outputPath=${output()}`,
    // Or React Native's own part would be written into node_modules.
    '--forceOutputPath',
  ]);
}

export function checkKotlinModules() {
  const registry = textIn(KOTLIN_FOLDER, 'PadloftPackage.kt');
  for (const { spec, className } of modules()) {
    const java = textIn(output(), `${spec}.java`);
    const kotlin = textIn(KOTLIN_FOLDER, `${className}.kt`);
    for (const method of captured(java, /public abstract \S+ (\w+\(.*\));/g)) {
      const inKotlin = method
        .replace(
          /\b(double|boolean) /g,
          type => type[0].toUpperCase() + type.slice(1),
        )
        .replace(/(\w+) (\w+)/g, '$2: $1');
      assertHas(kotlin, `override fun ${inKotlin}`);
    }
    assert.deepEqual(captured(kotlin, EVENTS), captured(java, EVENTS));
    assertHas(registry, `${spec}.NAME to ::${className}`);
  }
}

export function checkObjCModules() {
  const header = textIn(
    output(),
    `${path.sep}PadloftSpecs${path.sep}PadloftSpecs.h`,
  );
  const providers = textIn(output(), 'RCTModuleProviders.mm');
  const inSwift = filesIn(IOS_FOLDER, '.swift')
    .map(textOf)
    .flatMap(swiftSelectors);
  const block = (name: string) =>
    captured(header, new RegExp(`@\\w+ ${name} (.*?)@end`, 'gs'))[0];

  for (const { spec, className, name } of modules()) {
    const objC = textIn(IOS_FOLDER, `${className}.mm`);
    for (const selector of declaredSelectors(block(spec))) {
      const isThere = declaredSelectors(objC).includes(selector);
      assert.ok(isThere, `${className}.mm lacks ${selector}`);
    }
    for (const call of captured(objC, /\[(?:self->)?_\w+ (.*?)\]/g)) {
      assert.ok(inSwift.includes(selectorOf(call)), `Swift lacks ${call}`);
    }
    const events = captured(block(`${spec}Base`), EVENTS);
    assert.deepEqual(captured(objC, EVENTS), events);
    assertHas(objC, `make_shared<${spec}JSI>`);
    assertHas(objC, `return @"${name}";`);
    assertHas(providers, `@"${name}": @"${className}"`);
  }
}
